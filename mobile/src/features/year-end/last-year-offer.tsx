import { findYearToFile } from '@ebbwise/core';
import FileText from 'lucide-react-native/icons/file-text';

import { RowGroup } from '../../components';
import { createLedgerSelector, useAppSelector } from '../../store';
import { ShareRow } from '../sharing';
import { useSummaryFiles } from './use-summary-files';

const selectYearToFile = createLedgerSelector(findYearToFile);

/** Offers last year's summary during filing season. */
export function LastYearOffer() {
  const year = useAppSelector(selectYearToFile);
  return year === null ? null : <SummaryRow year={year} />;
}

function SummaryRow({ year }: { year: number }) {
  return (
    <RowGroup>
      <ShareRow
        icon={FileText}
        tone="tax"
        title={`Your ${year} summary`}
        subtitle="A PDF to send to your accountant"
        buildFile={useSummaryFiles(year).buildPdf}
      />
    </RowGroup>
  );
}
