import { expect, type Locator } from '@playwright/test';

import { Screen } from './Screen';

export class CasePage extends Screen {
  getFaultRatio(): Locator {
    return this.page.getByRole('img', { name: /^Share of the fault:/ });
  }

  async expectWaiting(): Promise<void> {
    await this.expectText('Your side is sealed');
  }

  async expectVerdict(): Promise<void> {
    await expect(this.getFaultRatio()).toBeVisible();
  }

  /** Each name's percentage, from the sentence that a screen reader speaks. */
  async getFaultsByName(): Promise<Record<string, number>> {
    const sentence = (await this.getFaultRatio().getAttribute('aria-label')) ?? '';
    return Object.fromEntries(
      Array.from(sentence.matchAll(/(\S+) (\d+)%/g), ([, name, fault]) => [name, Number(fault)]),
    );
  }

  async expandStatements(): Promise<void> {
    await this.getButton(/^What .* said$/)
      .first()
      .click();
    await this.getButton(/^What .* said$/)
      .last()
      .click();
  }
}
