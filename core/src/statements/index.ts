export type { GroupChoice, Treatment } from './import-records';
export {
  type AssignableField,
  isAssignmentComplete,
  type ReadOptions,
} from './reading/read-options';
export * from './reading/read-statement';
export {
  MAX_STATEMENT_BYTES,
  type Statement,
  STATEMENT_REFUSALS,
  type StatementProblem,
  type StatementRow,
} from './reading/statement';
export * from './review/decisions';
export type { ImportEntry } from './review/entries';
export { listTreatments, type PayeeGroup } from './review/groups';
export type { Match } from './review/match-candidates';
export * from './review/payment-quarters';
export * from './review/review-statement';
export * from './saving/plan-import';
export * from './saving/summarize-import';
export * from './saving/undo-import';
