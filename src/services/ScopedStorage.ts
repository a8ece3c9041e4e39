import type { KeyValueStorage } from './types';

const FORMAT_VERSION = 'v1';

/** Associates a key name with the type of its value. */
export interface StorageKey<Value> {
  name: string;
  valueType?: Value;
}

/** Typed JSON values under one scope: an account's id, or `device`. */
export class ScopedStorage {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly scope: string,
  ) {}

  get<Value>(key: StorageKey<Value>): Value | undefined {
    const json = this.storage.getString(this.getPath(key));
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  }

  set<Value>(key: StorageKey<Value>, value: Value): void {
    this.storage.set(this.getPath(key), JSON.stringify(value));
  }

  remove(key: StorageKey<unknown>): void {
    this.storage.remove(this.getPath(key));
  }

  private getPath(key: StorageKey<unknown>): string {
    return `${FORMAT_VERSION}/${this.scope}/${key.name}`;
  }
}

export function createDeviceStorage(storage: KeyValueStorage): ScopedStorage {
  return new ScopedStorage(storage, 'device');
}
