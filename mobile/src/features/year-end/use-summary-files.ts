import {
  createSummaryReport,
  serializeSummaryCsv,
  summarizeYearEnd,
} from '@ebbwise/core';

import { runInSlices } from '../../lib/run-in-slices';
import { useLedger, useServices, useToday } from '../../store';
import type { FileBuilder } from '../sharing';

export function useSummaryFiles(year: number) {
  const { loadPdfFonts } = useServices();
  const ledger = useLedger();
  const today = useToday();
  const baseName = `${year}-year-end-summary`;

  const buildPdf: FileBuilder = async (onProgress) => {
    const fontFiles = await loadPdfFonts();
    // The PDF libraries are too large to evaluate at launch.
    const { renderReport } = await import('../../lib/pdf');
    const report = createSummaryReport(summarizeYearEnd(ledger, year, today));
    return {
      name: `${baseName}.pdf`,
      mimeType: 'application/pdf',
      content: await renderReport(report, fontFiles, onProgress),
    };
  };

  const buildCsv: FileBuilder = async (onProgress) => {
    const summary = summarizeYearEnd(ledger, year, today);
    return {
      name: `${baseName}.csv`,
      mimeType: 'text/csv',
      content: await runInSlices(serializeSummaryCsv(summary), { onProgress }),
    };
  };

  return { buildPdf, buildCsv };
}
