import { expect } from '@playwright/test';

import { type Content, DEFAULT_CONTENT } from '../fixtures/content';
import { Screen } from './Screen';

/** The forms in which a side is written: complaint, reply and both turns of a one-phone trial. */
export class StatementPage extends Screen {
  async writeComplaint({ title, statement, privateNote }: Content = DEFAULT_CONTENT) {
    await this.fillFields({ Title: title, 'Your side': statement, 'Judge only': privateNote });
  }

  async sendComplaint(): Promise<void> {
    await this.tap('Send and notify');
  }

  async writeReply({ reply }: Content = DEFAULT_CONTENT): Promise<void> {
    await this.fillFields({ 'Your side': reply });
  }

  async sendReply(): Promise<void> {
    await this.tap('Send my reply');
  }

  async writeTurnA(content = DEFAULT_CONTENT): Promise<void> {
    await this.fillFields({ 'Your name': content.nameA, 'Their name': content.nameB });
    await this.writeComplaint(content);
  }

  async finishTurnA(content = DEFAULT_CONTENT): Promise<void> {
    await this.writeTurnA(content);
    await this.tap('Seal my side');
    await this.expectText('no peeking');
  }

  async writeTurnB(content = DEFAULT_CONTENT): Promise<void> {
    await this.tap(/let me write$/);
    await this.writeReply(content);
  }

  async expectStatement(statement: string): Promise<void> {
    await expect(this.getField('Your side')).toHaveValue(statement);
  }
}
