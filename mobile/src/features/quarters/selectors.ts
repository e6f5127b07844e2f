import { getNextTaxPayment } from '@ebbwise/core';

import { createLedgerSelector } from '../../store';

export const selectNextTaxPayment = createLedgerSelector(getNextTaxPayment);
