import { z } from 'zod';

import {
  isTombstone,
  type StoredRecord,
  storedRecordSchema,
  tombstoneSchema,
} from '../ledger/record';
import { TABLE_SCHEMAS } from '../ledger/tables';
import { settingEntrySchema, settingsSchema } from '../settings/settings';

const SCHEMAS_BY_TYPE = new Map<string, z.ZodType>(
  Object.values(TABLE_SCHEMAS).map((schema) => [
    schema.shape.type.value,
    schema,
  ]),
);

const VALUE_SCHEMAS_BY_SETTING_KEY = new Map<string, z.ZodType>(
  Object.entries(settingsSchema.shape).map(([key, schema]) => [
    key,
    // Without its default, so that a missing value is invalid.
    schema.unwrap(),
  ]),
);

/** The pattern rejects an edited type such as `Bill`, which would otherwise hide its record. */
const unknownRecordSchema = storedRecordSchema.extend({
  type: z.string().regex(/^[a-z][A-Za-z0-9]*$/),
});

function getSettingSchema(record: StoredRecord): z.ZodType {
  const key = 'key' in record ? String(record.key) : '';
  return settingEntrySchema.extend({
    id: z.literal(`setting:${key}`),
    value: VALUE_SCHEMAS_BY_SETTING_KEY.get(key) ?? z.unknown(),
  });
}

function getRecordSchema(record: StoredRecord): z.ZodType {
  if (isTombstone(record)) return tombstoneSchema;
  if (record.type === 'setting') return getSettingSchema(record);
  return SCHEMAS_BY_TYPE.get(record.type) ?? unknownRecordSchema;
}

/**
 * Returns the path of the first invalid field of `value`, or null if it is a
 * valid record. Unknown types, fields and setting keys are valid.
 */
export function findInvalidField(value: unknown): string | null {
  const error =
    storedRecordSchema.safeParse(value).error ??
    getRecordSchema(value as StoredRecord).safeParse(value).error;
  if (!error) return null;
  // A value that is not an object has an empty path.
  return error.issues[0]?.path.join('.') || 'type';
}
