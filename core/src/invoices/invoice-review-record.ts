import { z } from 'zod';

import { createRecordSchema } from '../ledger/record';

/**
 * Records that the user has seen an imported income. A flag on the income
 * would be an edit, which could undo its deletion on another device.
 */
export const invoiceReviewSchema = createRecordSchema('invoiceReview', {
  incomeId: z.string(),
});
