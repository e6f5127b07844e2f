import { createWordPattern } from '../text';

// Every pattern here is tested against the output of `normalizeWords`.

export const MONEY_IN_TYPE =
  /^(credit|cr|c|crdt|in|deposit|dep|income|refund|return|ach credit)$/;

export const MONEY_OUT_TYPE =
  /^(debit|dr|d|dbit|out|withdrawal|expense|purchase|pos|fee|check|ach debit|debit card)$/;

export const UNSETTLED_STATUS = createWordPattern(
  'pending|processing|scheduled|uncaptured|unclaimed|incomplete|unpaid|held',
  'failed|declined|denied|cancell?ed|void|voided|expired|blocked|reverted',
);

/** A processor's row counts only with one of these statuses. */
export const SETTLED_STATUS = createWordPattern(
  'completed?|paid|succeeded|issued|available|settled|cleared|refunded',
);

export const BALANCE_LINE =
  /^(beginning|opening|starting|ending|closing|previous) balance\b|^balance (brought |carried )?forward/;

export const TOTAL_LINE = createWordPattern('(sub)?totals?|sum|balance');

export const TRANSFER_LABEL =
  /^(acct xfer|xfer|transfers?|internal transfer|credit card payments?)$/;

const OWN_ACCOUNT =
  'checking|chk|savings?|sav|account|acct|share|brokerage|money market|x+\\d+';
const CARD_ISSUER =
  'amex|american express|discover|capital one|citi|barclaycard|applecard|apple card|cardmember serv|credit (card|crd)';
const PAYMENT = 'e?payment|e?pay|pymt|pmt|autopay|crcardpmt';

export const TRANSFER_DESCRIPTION = createWordPattern(
  `(transfer|xfer) (to|from)( \\w+){0,3} (${OWN_ACCOUNT})`,
  '(online|online banking|internal|account|mobile|funds|overdraft) (transfer|xfer)',
  `(${CARD_ISSUER})( (ach|auto|bill|card|e|gsbank|mobile|online))* (${PAYMENT})`,
  'payment to( \\w+){0,2} (card|crd)',
  '^transfer$',
);

/** Banks call these transfers too, but the money goes to or comes from someone else. */
export const THIRD_PARTY_PAYMENT = createWordPattern(
  'zelle|wire|cash app|interac|wise|payoneer|square|shopify|etsy',
);

/** How a card's own statement words a payment that it received. */
export const CARD_PAYMENT_RECEIVED = createWordPattern(
  `(${PAYMENT})( received)? thank`,
  'directpay',
);

export const PAYMENT_WORD = createWordPattern(PAYMENT);

export const REFUND_WORD = createWordPattern(
  'refund|refunded|return|reversal|chargeback',
);

export const INCOME_DESCRIPTION = createWordPattern(
  'payout|direct dep|(direct|mobile|remote|atm|check) deposit|ach credit',
  'payment from|interest (paid|earned)',
);
