import type { ShareSheet } from '@/services/types';

export type SharedItem =
  | { type: 'text'; message: string }
  | { type: 'image'; uri: string }
  | { type: 'file'; fileName: string; contents: string };

export class FakeShareSheet implements ShareSheet {
  readonly sharedItems: SharedItem[] = [];
  onShare?: (item: SharedItem) => void;

  shareText(message: string): Promise<void> {
    return this.recordItem({ type: 'text', message });
  }

  shareImage(uri: string): Promise<void> {
    return this.recordItem({ type: 'image', uri });
  }

  shareJsonFile(fileName: string, contents: string): Promise<void> {
    return this.recordItem({ type: 'file', fileName, contents });
  }

  private recordItem(item: SharedItem): Promise<void> {
    this.sharedItems.push(item);
    this.onShare?.(item);
    return Promise.resolve();
  }
}
