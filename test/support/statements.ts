import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  confirmImport,
  DEFAULT_DECISIONS,
  getSignedAmount,
  planImport,
  readStatement,
  reviewStatement,
  runToCompletion,
  summarizeImport,
} from '@ebbwise/core';

export function readFixture(fileName) {
  return readFileSync(
    join(__dirname, '../fixtures/statements', fileName),
    'utf8',
  );
}

/** Each line is `date,description,amount`. */
export function createBankCsv(...lines) {
  return ['Date,Description,Amount', ...lines].join('\n');
}

/** Each line is `id,date,gross,fee,category`. */
export function createStripeCsv(...lines) {
  const header =
    'balance_transaction_id,created_utc,gross,fee,reporting_category';
  return [header, ...lines].join('\n');
}

/** Each line is `id,date,name,amount`. */
export function createOfx(lines, { account = '4410', currency = 'USD' } = {}) {
  const transactions = lines.map((line) => {
    const [id, date, name, amount] = line.split(',');
    return `<STMTTRN><DTPOSTED>${date}<TRNAMT>${amount}<FITID>${id}<NAME>${name}</STMTTRN>`;
  });
  return [
    'OFXHEADER:100',
    `<OFX><STMTRS><CURDEF>${currency}<BANKACCTFROM><ACCTID>${account}</BANKACCTFROM>`,
    ...transactions,
    '</STMTRS></OFX>',
  ].join('\n');
}

export function reviewText({ ledger, today }, text, options = {}) {
  return runToCompletion(
    reviewStatement(ledger, readStatement(text), { today, ...options }),
  );
}

/** `getDecisions` receives the review. */
export function planText(builder, text, getDecisions = () => ({})) {
  const { ledger, today } = builder;
  const review = reviewText(builder, text);
  const decisions = { ...DEFAULT_DECISIONS, ...getDecisions(review) };
  const input = {
    fileName: 'statement.csv',
    readOptions: {},
    review,
    decisions,
  };
  const plan = runToCompletion(planImport(ledger, input, today));
  return { plan, review };
}

/** Imports `text` into a LedgerBuilder. */
export function importText(builder, text, getDecisions?) {
  const { plan, review } = planText(builder, text, getDecisions);
  const summary = runToCompletion(summarizeImport(plan, builder.today));
  builder.commit(confirmImport, plan);
  return { importId: plan.importId, review, summary };
}

/** Returns decisions that change the choice of the group called `name`. */
export function chooseForPayee(name, changes) {
  return ({ groups }) => {
    const { id, defaultChoice } = groups.find((group) => group.name === name);
    return { choices: { [id]: { ...defaultChoice, ...changes } } };
  };
}

export function listAmounts({ ledger }) {
  return ledger.transactions.map(getSignedAmount).sort((a, b) => a - b);
}
