/** Adds a payment for tax year 2026, unless overridden, to a LedgerBuilder. */
export function addTaxPayment(builder, quarter, date, overrides = {}) {
  const payment = {
    type: 'taxPayment',
    id: builder.createId(),
    taxYear: 2026,
    quarter,
    date,
    postedAt: 0,
    federalAmount: 1000_00,
    stateAmount: 0,
    ...overrides,
  };
  builder.commit(() => ({ put: [payment] }));
}
