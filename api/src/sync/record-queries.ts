import type { EncryptedRecord } from '@ebbwise/contracts';
import { and, eq, getTableColumns, gt, lt, sql } from 'drizzle-orm';

import type { Position } from '../database/cursor';
import type { Executor } from '../database/database.service';
import { records } from '../database/schema';

const MAX_PAGE_RECORDS = 1000;
const MAX_PAGE_BYTES = 512 * 1024;

/** Charged for each record's row and index entries, so that tiny payloads count too. */
const ROW_OVERHEAD_BYTES = 200;

function matchRecordsAfter(accountId: string, position: Position) {
  return and(eq(records.accountId, accountId), gt(records.position, position));
}

/**
 * Stores each record of `batch` that beats the stored version, at consecutive
 * positions from `firstPosition`. Returns the change in the account's size.
 */
export async function upsertRecords(
  transaction: Executor,
  accountId: string,
  batch: EncryptedRecord[],
  firstPosition: Position,
): Promise<{ addedBytes: number }> {
  const toArrayParameter = (getValue: (record: EncryptedRecord) => unknown) =>
    sql.param(batch.map(getValue));

  // The last SELECT sees the table as it was before the INSERT.
  const { rows } = await transaction.execute<{
    added_bytes: string | null;
  }>(sql`
    WITH written AS (
      INSERT INTO records AS stored (account_id, id, position, updated_at, deleted, payload)
      SELECT DISTINCT ON (id)
        ${accountId}::uuid, id, ${firstPosition}::bigint + ordinal - 1, updated_at, deleted, payload
      FROM unnest(
        ${toArrayParameter(({ id }) => id)}::text[],
        ${toArrayParameter(({ updatedAt }) => Date.parse(updatedAt))}::bigint[],
        ${toArrayParameter(({ deleted }) => deleted)}::boolean[],
        ${toArrayParameter(({ payload }) => Buffer.from(payload, 'base64'))}::bytea[]
      ) WITH ORDINALITY AS incoming (id, updated_at, deleted, payload, ordinal)
      ORDER BY id, updated_at DESC, deleted DESC, payload DESC
      ON CONFLICT (account_id, id) DO UPDATE
      SET (position, updated_at, deleted, payload) =
        (excluded.position, excluded.updated_at, excluded.deleted, excluded.payload)
      WHERE (excluded.updated_at, excluded.deleted, excluded.payload) >
        (stored.updated_at, stored.deleted, stored.payload)
      RETURNING id, length(payload) AS byte_count
    )
    SELECT sum(coalesce(
      byte_count - (
        SELECT length(payload) FROM records WHERE account_id = ${accountId} AND id = written.id
      ),
      byte_count + ${ROW_OVERHEAD_BYTES}
    )) AS added_bytes
    FROM written
  `);
  return { addedBytes: Number(rows[0]?.added_bytes ?? 0) };
}

/** Returns the next page in arrival order. It ends with the record that reaches MAX_PAGE_BYTES. */
export function selectRecordPage(
  executor: Executor,
  accountId: string,
  afterPosition: Position,
) {
  const byteCount = sql`length(${records.payload})`;
  const candidates = executor
    .select({
      ...getTableColumns(records),
      byteOffset:
        sql`sum(${byteCount}) OVER (ORDER BY ${records.position}) - ${byteCount}`.as(
          'byte_offset',
        ),
    })
    .from(records)
    .where(matchRecordsAfter(accountId, afterPosition))
    .orderBy(records.position)
    .limit(MAX_PAGE_RECORDS)
    .as('candidates');
  return executor
    .select()
    .from(candidates)
    .where(lt(candidates.byteOffset, MAX_PAGE_BYTES))
    .orderBy(candidates.position);
}

export function countRecordsAfter(
  executor: Executor,
  accountId: string,
  position: Position,
): Promise<number> {
  return executor.$count(records, matchRecordsAfter(accountId, position));
}
