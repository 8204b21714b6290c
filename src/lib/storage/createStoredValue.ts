import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { createSerialExecutor } from './createSerialExecutor';
import { createStorageFormat } from './createStorageFormat';

export interface StoredValue<Value> {
  /** Resolves to null if nothing is stored, and rejects if the stored text is unreadable. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

interface StoredValueOptions<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
}

/** Creates an accessor for one versioned AsyncStorage key. Its operations run in call order. */
export function createStoredValue<Value>({
  key,
  version,
  schema,
}: StoredValueOptions<Value>): StoredValue<Value> {
  const format = createStorageFormat(version, schema);
  const runSerially = createSerialExecutor();
  return {
    async read() {
      const text = await runSerially(() => AsyncStorage.getItem(key));
      return text === null ? null : format.parse(text);
    },
    write: (value) => runSerially(() => AsyncStorage.setItem(key, format.serialize(value))),
    remove: () => runSerially(() => AsyncStorage.removeItem(key)),
  };
}
