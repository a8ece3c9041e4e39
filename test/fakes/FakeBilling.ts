import type { Billing } from '@/services/types';

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'error';

/** Issues transaction ids with the `fake-` prefix that the dev server's verifier accepts. */
export class FakeBilling implements Billing {
  private readonly unfinishedIds = new Set<string>();

  constructor(
    private readonly getOutcome: () => PurchaseOutcome,
    private readonly createUuid: () => string,
  ) {}

  getPrice(): Promise<string> {
    return Promise.resolve('$0.99');
  }

  buy(productId: string): Promise<string | null> {
    const outcome = this.getOutcome();
    if (outcome === 'error') {
      return Promise.reject(new Error(`Simulated store failure for productId=${productId}`));
    }
    if (outcome === 'cancelled') {
      return Promise.resolve(null);
    }
    const transactionId = `fake-${this.createUuid()}`;
    this.unfinishedIds.add(transactionId);
    return Promise.resolve(transactionId);
  }

  listUnfinishedTransactions(): Promise<string[]> {
    return Promise.resolve([...this.unfinishedIds]);
  }

  finishTransaction(storeTransactionId: string): Promise<void> {
    this.unfinishedIds.delete(storeTransactionId);
    return Promise.resolve();
  }
}
