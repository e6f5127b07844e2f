import {
  applyRecords,
  type BillInput,
  type CalendarDate,
  type Cents,
  completeOnboarding,
  createLedger,
  type Distance,
  getDayOfMonth,
  type GoalInput,
  type Rule,
  saveBill,
  saveGoal,
  saveTransaction,
  saveTrip,
  type Settings,
  stampChange,
  type StoredRecord,
  type TransactionInput,
  type TripInput,
} from '@ebbwise/core';

/** Builds sample and test ledgers through the real rules, with no storage or real clock. */
export class LedgerBuilder {
  ledger = createLedger();
  today: CalendarDate;
  readonly records = new Map<string, StoredRecord>();
  private sequenceNumber = 0;

  /** Starts as a ledger whose onboarding was completed on `today`. */
  constructor(today: CalendarDate, settings: Partial<Settings> = {}) {
    this.today = today;
    this.commit(completeOnboarding, { settings, startingCash: null });
  }

  commit<Input>(rule: Rule<Input>, input: Input): void {
    const context = {
      today: this.today,
      now: Date.parse(`${this.today}T00:00`) + ++this.sequenceNumber,
      createId: () => this.createId(),
    };
    const change = rule(this.ledger, input, context);
    const records = stampChange(change, (id) => this.records.get(id), context);
    for (const record of records) this.records.set(record.id, record);
    this.ledger = applyRecords(this.ledger, records);
  }

  /** Saves a business income dated today, unless overridden, and returns its id. */
  addIncome(amount: Cents, overrides: Partial<TransactionInput> = {}): string {
    return this.addExpense(amount, {
      kind: 'income',
      tag: 'business',
      ...overrides,
    });
  }

  /** Saves a personal expense dated today, unless overridden, and returns its id. */
  addExpense(amount: Cents, overrides: Partial<TransactionInput> = {}): string {
    const input: TransactionInput = {
      id: this.createId(),
      kind: 'expense',
      amount,
      date: this.today,
      tag: overrides.categoryId ? 'business' : 'personal',
      categoryId: null,
      note: '',
      isExpected: false,
      isRefund: false,
      billId: null,
      ...overrides,
    };
    this.commit(saveTransaction, input);
    return input.id;
  }

  /** Saves a personal monthly bill, unless overridden, and returns its id. */
  addBill(
    amount: Cents,
    nextDue: CalendarDate,
    overrides: Partial<BillInput> = {},
  ): string {
    const input: BillInput = {
      id: this.createId(),
      name: 'Rent',
      amount,
      nextDue,
      dueDay: getDayOfMonth(nextDue),
      recurrence: 'monthly',
      tag: overrides.categoryId ? 'business' : 'personal',
      categoryId: null,
      isActive: true,
      isAutopay: false,
      ...overrides,
    };
    this.commit(saveBill, input);
    return input.id;
  }

  /** Saves an active goal with a 50% share, unless overridden, and returns its id. */
  addGoal(target: Cents, overrides: Partial<GoalInput> = {}): string {
    const input: GoalInput = {
      id: this.createId(),
      name: 'Emergency fund',
      target,
      share: 50_00,
      deadline: null,
      isActive: true,
      startingAmount: 0,
      isStartingAmountInBalance: true,
      ...overrides,
    };
    this.commit(saveGoal, input);
    return input.id;
  }

  /** Saves a trip dated today, unless overridden. */
  addTrip(distance: Distance, overrides: Partial<TripInput> = {}): void {
    this.commit(saveTrip, {
      id: this.createId(),
      date: this.today,
      distance,
      purpose: 'Client visit',
      ...overrides,
    });
  }

  createId(): string {
    return `id-${++this.sequenceNumber}`;
  }
}
