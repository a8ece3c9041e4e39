/** Keychain-backed storage. `get` rejects when the keychain is unreadable and resolves null for a missing key. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Synchronous storage that is encrypted at rest and removed with the app. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface CaseNotification {
  id: string;
  title: string;
  body: string;
  caseId: string;
}

export interface NotificationPresenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  present(notification: CaseNotification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscribe function. */
  subscribeToTaps(listener: (caseId: string) => void): () => void;
}

export interface BackgroundScheduler {
  /** Must run during module evaluation, because a background launch renders no component. */
  defineTask(task: () => Promise<void>): void;
  register(): Promise<void>;
  unregister(): Promise<void>;
}

export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareImage(uri: string): Promise<void>;
  shareJsonFile(fileName: string, contents: string): Promise<void>;
}

export interface DeviceLock {
  /** Whether the device has biometrics or a passcode enrolled. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

export interface AdProvider {
  showRewarded(): Promise<'completed' | 'dismissed' | 'error'>;
}

export interface Billing {
  /** Resolves the store's localised price. */
  getPrice(productId: string): Promise<string>;
  /** Resolves the storeTransactionId, or null when the user cancels. Rejects when the store fails. */
  buy(productId: string): Promise<string | null>;
  /** Paid transactions, including those whose `buy` never resolved because the app was killed. */
  listUnfinishedTransactions(): Promise<string[]>;
  /** Consumes a transaction that the server has credited. */
  finishTransaction(storeTransactionId: string): Promise<void>;
}

/** Everything that the entry point supplies to the app. */
export interface Services {
  apiUrl: string;
  createUuid: () => string;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  notificationPresenter: NotificationPresenter;
  backgroundScheduler: BackgroundScheduler;
  shareSheet: ShareSheet;
  deviceLock: DeviceLock;
  adProvider: AdProvider | null;
  billing: Billing | null;
}
