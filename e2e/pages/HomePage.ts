import { expect, type Locator } from '@playwright/test';

import { Screen } from './Screen';

export class HomePage extends Screen {
  getEnergyCard(): Locator {
    return this.getButton(/^Energy \d+ of/);
  }

  async waitUntilLoaded(): Promise<void> {
    await expect(this.getEnergyCard()).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toHaveCount(0);
  }

  async expectPartner(name: string): Promise<void> {
    await expect(this.getButton(`You & ${name}`)).toBeVisible();
  }

  async expectUnlinked(): Promise<void> {
    await expect(this.getButton('Link partner, Not linked yet')).toBeVisible();
  }

  async expectBalance(balance: number): Promise<void> {
    await expect(this.getEnergyCard()).toHaveAccessibleName(new RegExp(`^Energy ${balance} of`));
  }

  async openComplaintForm(): Promise<void> {
    await this.waitUntilLoaded();
    await this.tap('File complaint');
  }

  async openEnergy(): Promise<void> {
    await this.getEnergyCard().click();
    await this.expectText('A trial costs 1 energy');
  }

  async openLinkPartner(): Promise<void> {
    await this.tap('Link partner');
    await this.expectText('Works once');
  }

  async openSettings(): Promise<void> {
    await this.tap('Settings');
    await expect(this.getButton('Edit name')).toBeVisible();
  }
}
