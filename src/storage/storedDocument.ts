import type { KeyValueStorage } from '@/services';

import {
  parseDocument,
  serializeDocument,
  type DocumentFormat,
  type DocumentName,
  type ParsedDocument,
} from './documentFormat';

export interface LoadedDocument<Value> extends ParsedDocument<Value> {
  /** True when a recovery copy exists, or the next write makes one. */
  hasRecoveryCopy: boolean;
}

/** The caller runs one `read` or `write` at a time. Both reject when the storage does. */
export interface StoredDocument<Value> {
  name: DocumentName;
  read(): Promise<LoadedDocument<Value>>;
  /** Replaces the stored text, after copying it to a recovery key if `read` found it damaged. */
  write(value: Value): Promise<void>;
  /** Makes the next successful `write` remove every recovery copy. */
  discardRecoveryCopies(): void;
}

export function createStoredDocument<Value>(
  storage: KeyValueStorage,
  format: DocumentFormat<Value>,
): StoredDocument<Value> {
  const documentKey = `tanksum.${format.name}`;
  const recoveryKeyPrefix = `${documentKey}.recovery.`;
  let damagedText: string | null = null;
  let shouldRemoveRecoveryCopies = false;

  async function listRecoveryKeys(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(recoveryKeyPrefix));
  }

  async function writeRecoveryCopy(text: string): Promise<void> {
    const usedKeys = await listRecoveryKeys();
    let copyNumber = 1;
    while (usedKeys.includes(recoveryKeyPrefix + copyNumber)) copyNumber += 1;
    await storage.setItem(recoveryKeyPrefix + copyNumber, text);
  }

  return {
    name: format.name,

    async read() {
      const [text, recoveryKeys] = await Promise.all([
        storage.getItem(documentKey),
        listRecoveryKeys(),
      ]);
      const { value, isDamaged } = parseDocument(text, format);
      damagedText = isDamaged ? text : null;
      return { value, isDamaged, hasRecoveryCopy: isDamaged || recoveryKeys.length > 0 };
    },

    async write(value) {
      if (damagedText !== null) {
        await writeRecoveryCopy(damagedText);
        damagedText = null;
      }
      await storage.setItem(documentKey, serializeDocument(value, format));
      if (shouldRemoveRecoveryCopies) {
        for (const key of await listRecoveryKeys()) await storage.removeItem(key);
        shouldRemoveRecoveryCopies = false;
      }
    },

    discardRecoveryCopies() {
      damagedText = null;
      shouldRemoveRecoveryCopies = true;
    },
  };
}
