import { z } from 'zod';

/** Stored data exists but cannot be read. The caller must report it and must not overwrite it. */
export class StorageReadError extends Error {
  override name = 'StorageReadError';
}

interface StorageFormat<Value> {
  serialize(value: Value): string;
  /** Throws `StorageReadError` unless `text` has this format's version and matches its schema. */
  parse(text: string): Value;
}

/** Creates the codec for JSON of the form `{version, data}`. */
export function createStorageFormat<Value>(
  version: number,
  schema: z.ZodType<Value>,
): StorageFormat<Value> {
  const envelopeSchema = z.object({ version: z.literal(version), data: z.unknown() });
  return {
    serialize: (data) => JSON.stringify({ version, data }),
    parse(text) {
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
      } catch (cause) {
        throw new StorageReadError(`Stored text is not valid in version ${version}`, { cause });
      }
    },
  };
}
