import {
  applyRecords,
  planRestore,
  readExport,
  runToCompletion,
  serializeExport,
} from '@ebbwise/core';

/** Returns the export file of a LedgerBuilder. */
export function createExportText({ today, records }) {
  return runToCompletion(
    serializeExport({ exportedOn: today, records: [...records.values()] }),
  );
}

export const readExportText = (text) => runToCompletion(readExport(text));

/** Restores `text` into a LedgerBuilder, and returns the records that were written. */
export function restoreText(builder, text, now = Date.parse(builder.today)) {
  const records = planRestore(
    [...builder.records.values()],
    readExportText(text),
    { today: builder.today, now },
  );
  for (const record of records) builder.records.set(record.id, record);
  builder.ledger = applyRecords(builder.ledger, records);
  return records;
}
