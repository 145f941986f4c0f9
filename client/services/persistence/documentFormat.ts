import { z } from "zod";

export interface DocumentFormat<Value> {
  /** The last part of the storage key. */
  name: string;
  /** Starts at 1. Increase it, and add a migration, whenever old data would fail `schema`. */
  version: number;
  schema: z.ZodType<Value>;
  /** `migrations[n]` converts the data of version n to version n + 1. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

/** Throws if `value` fails the schema, so that nothing is stored that cannot be read back. */
export function encodeDocument<Value>(format: DocumentFormat<Value>, value: Value): string {
  return JSON.stringify({ version: format.version, data: format.schema.parse(value) });
}

/** Throws if `text` is corrupt, fails the schema, or has a version that cannot be migrated. */
export function decodeDocument<Value>(format: DocumentFormat<Value>, text: string): Value {
  let { version, data } = envelopeSchema.parse(JSON.parse(text));
  while (version !== format.version) {
    const migrateData = format.migrations?.[version];
    if (!migrateData)
      throw new Error(
        `Document "${format.name}" has no migration from version ${version} to ${format.version}`,
      );
    data = migrateData(data);
    version += 1;
  }
  return format.schema.parse(data);
}
