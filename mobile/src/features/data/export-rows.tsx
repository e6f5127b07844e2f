import { serializeExport, serializeTransactionsCsv } from '@ebbwise/core';
import Archive from 'lucide-react-native/icons/archive';
import Table from 'lucide-react-native/icons/table';

import { runInSlices } from '../../lib/run-in-slices';
import {
  createDataExport,
  selectTransactions,
  useAppDispatch,
  useAppSelector,
  useToday,
} from '../../store';
import { type FileBuilder, ShareRow } from '../sharing';

export function ExportAllRow(labels: { title: string; subtitle: string }) {
  const dispatch = useAppDispatch();
  const buildFile: FileBuilder = async (onProgress) => {
    const dataExport = dispatch(createDataExport());
    return {
      name: `ebbwise-export-${dataExport.exportedOn}.json`,
      mimeType: 'application/json',
      content: await runInSlices(serializeExport(dataExport), { onProgress }),
    };
  };
  return (
    <ShareRow icon={Archive} tone="action" buildFile={buildFile} {...labels} />
  );
}

export function ExportTransactionsRow() {
  const today = useToday();
  const transactions = useAppSelector(selectTransactions);
  const buildFile: FileBuilder = async (onProgress) => ({
    name: `ebbwise-transactions-${today}.csv`,
    mimeType: 'text/csv',
    content: await runInSlices(serializeTransactionsCsv(transactions), {
      onProgress,
    }),
  });
  return (
    <ShareRow
      icon={Table}
      tone="action"
      title="Export transactions"
      subtitle="A CSV file for any spreadsheet"
      buildFile={buildFile}
    />
  );
}
