import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** Finds visible elements by role and label. A button's or heading's name matches by its start. */
export class Screen {
  constructor(protected readonly page: Page) {}

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name: matchStart(name) });
  }

  getHeading(name: Name): Locator {
    return this.page.getByRole('heading', { name: matchStart(name) });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getSwitch(label: string): Locator {
    return this.page.getByRole('switch', { name: label });
  }

  getText(text: Name): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  async tap(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async goBack(): Promise<void> {
    await this.tap(/^Back$/);
  }

  async tapInDialog(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await this.getField(label).fill(value);
    }
  }

  async expectText(text: Name): Promise<void> {
    await expect(this.getText(text).first()).toBeVisible();
  }

  /** Checks hidden screens and input values too. */
  async expectAbsent(text: string): Promise<void> {
    const contents = await this.page.evaluate(() => [
      document.body.textContent,
      ...Array.from(document.querySelectorAll<HTMLInputElement>('input, textarea')).map(
        ({ value }) => value,
      ),
    ]);
    expect(contents.join('\n')).not.toContain(text);
  }

  async expectLoading(): Promise<void> {
    await expect(this.page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  }
}

function matchStart(name: Name): RegExp {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)
    : name;
}
