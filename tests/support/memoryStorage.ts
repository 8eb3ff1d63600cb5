import type { KeyValueStorage } from '@/services';

export const HISTORY_KEY = 'tanksum.history';
export const SETTINGS_KEY = 'tanksum.settings';

interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** An operation on a key in these sets rejects. */
  failingReads: Set<string>;
  failingWrites: Set<string>;
  setDocument(key: string, data: unknown): void;
  getDocument(key: string): unknown;
}

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  const failingReads = new Set<string>();
  const failingWrites = new Set<string>();

  return {
    items,
    failingReads,
    failingWrites,
    setDocument: (key, data) => items.set(key, JSON.stringify({ version: 1, data })),
    getDocument: (key) => JSON.parse(items.get(key) ?? '{}').data,

    async getItem(key) {
      if (failingReads.has(key)) throw new Error(`Injected read failure for ${key}`);
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (failingWrites.has(key)) throw new Error(`Injected write failure for ${key}`);
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
}
