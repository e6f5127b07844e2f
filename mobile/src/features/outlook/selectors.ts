import { findAlertOn, getLongRangeEnd, projectOutlook } from '@ebbwise/core';

import { createLedgerSelector } from '../../store';

export const selectOutlook = createLedgerSelector(projectOutlook);

export const selectLongRangeOutlook = createLedgerSelector((ledger, today) =>
  projectOutlook(ledger, today, getLongRangeEnd(today)),
);

export const selectTightAlert = createLedgerSelector(findAlertOn);
