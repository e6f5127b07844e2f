import { findScheduledPay } from '@ebbwise/core';

import { createLedgerSelector } from '../../store';

export const selectScheduledPay = createLedgerSelector(findScheduledPay);
