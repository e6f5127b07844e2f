export { EditBillScreen, NewBillScreen } from './bill-form-screens';
export { RECURRENCE_LABELS } from './bill-labels';
export { BillScreen } from './bill-screen';
export { BillsLink } from './bills-link';
export { BillsScreen } from './bills-screen';
export { OccurrenceRow } from './occurrence-row';
export { OccurrenceSheet } from './occurrence-sheet';
export { OverdueBillsCard } from './overdue-bills-card';
