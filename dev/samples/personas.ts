import {
  addDays,
  type BillInput,
  type CalendarDate,
  type CategoryId,
  type Cents,
  createPaySchedule,
  type Settings,
  type Tag,
  type TaxProfile,
} from '@ebbwise/core';

import type { SampleGoal } from './sample-goals';

/** A kind of transaction that recurs at random intervals. */
export interface TransactionPattern {
  notes: string[];
  gapDays: [min: number, max: number];
  amount: [min: Cents, max: Cents];
  /** Amounts are multiples of this. */
  amountStep?: Cents;
  /** Fixes the latest occurrence. */
  lastDaysAgo?: number;
  tag?: Tag;
  categoryId?: CategoryId;
}

export interface Persona {
  getSettings?: (today: CalendarDate) => Partial<Settings>;
  /** The money that is free to use today. */
  balance: Cents;
  goals: SampleGoal[];
  taxProfile?: Partial<TaxProfile>;
  incomes: TransactionPattern[];
  expenses: TransactionPattern[];
  bills: (Partial<BillInput> & { amount: Cents; dueInDays: number })[];
}

const LIVING_EXPENSES: TransactionPattern[] = [
  {
    notes: ['Groceries'],
    gapDays: [5, 9],
    amount: [48_00, 128_00],
    lastDaysAgo: 1,
  },
  {
    notes: ['Coffee', 'Lunch', 'Pharmacy', 'Takeout'],
    gapDays: [3, 7],
    amount: [5_00, 28_00],
  },
];

export const designer: Persona = {
  balance: 1150_00,
  goals: [
    {
      name: 'Emergency fund',
      target: 6000_00,
      share: 30_00,
      startingAmount: 2400_00,
      startedDaysAgo: 150,
    },
    {
      name: 'New laptop',
      target: 2400_00,
      share: 20_00,
      startingAmount: 700_00,
      startedDaysAgo: 150,
      deadlineInDays: 83,
    },
    {
      name: 'Conference trip',
      target: 900_00,
      share: 30_00,
      startingAmount: 600_00,
      startedDaysAgo: 240,
    },
  ],
  taxProfile: { stateRate: 8_00 },
  incomes: [
    {
      notes: [
        'Brand refresh',
        'Logo project',
        'Packaging design',
        'Website redesign',
        'Pitch deck',
      ],
      gapDays: [12, 32],
      amount: [2400_00, 5600_00],
      amountStep: 100_00,
      lastDaysAgo: 3,
    },
  ],
  expenses: [
    ...LIVING_EXPENSES,
    {
      notes: ['Print samples'],
      categoryId: 'supplies',
      gapDays: [20, 45],
      amount: [40_00, 160_00],
      lastDaysAgo: 1,
    },
    {
      notes: ['Client lunch'],
      categoryId: 'meals',
      gapDays: [15, 40],
      amount: [32_00, 88_00],
    },
    {
      notes: ['Illustrator', 'Copywriter'],
      categoryId: 'contractLabor',
      gapDays: [55, 85],
      amount: [450_00, 900_00],
      amountStep: 50_00,
      lastDaysAgo: 40,
    },
    {
      notes: ['Flight to client', 'Conference hotel'],
      categoryId: 'travel',
      gapDays: [70, 110],
      amount: [280_00, 640_00],
      lastDaysAgo: 62,
    },
  ],
  bills: [
    { name: 'Rent', amount: 1650_00, dueInDays: -2 },
    { name: 'Health insurance', amount: 420_00, dueInDays: 5, isAutopay: true },
    {
      name: 'Design software',
      amount: 60_00,
      dueInDays: 7,
      categoryId: 'software',
      isAutopay: true,
    },
    { name: 'Car loan', amount: 310_00, dueInDays: 11 },
    {
      name: 'Phone',
      amount: 70_00,
      dueInDays: 12,
      categoryId: 'phoneAndInternet',
    },
    { name: 'Electricity', amount: 95_00, dueInDays: 22 },
  ],
};

export const driver: Persona = {
  balance: 1480_00,
  goals: [
    {
      name: 'Car repairs',
      target: 3000_00,
      share: 15_00,
      startingAmount: 400_00,
      startedDaysAgo: 60,
    },
    {
      name: 'Week off',
      target: 1500_00,
      share: 5_00,
      startedDaysAgo: 60,
      deadlineInDays: 300,
    },
  ],
  incomes: [
    {
      notes: ['Ride payouts', 'Delivery payouts'],
      gapDays: [1, 2],
      amount: [140_00, 330_00],
      lastDaysAgo: 0,
    },
  ],
  expenses: [
    ...LIVING_EXPENSES,
    {
      notes: ['Fuel'],
      categoryId: 'carAndTruck',
      gapDays: [2, 4],
      amount: [34_00, 58_00],
    },
    {
      notes: ['Car wash', 'Tolls'],
      categoryId: 'carAndTruck',
      gapDays: [6, 12],
      amount: [8_00, 22_00],
    },
  ],
  bills: [
    { name: 'Rent', amount: 1150_00, dueInDays: 16 },
    { name: 'Car payment', amount: 385_00, dueInDays: 4, isAutopay: true },
    {
      name: 'Rideshare insurance',
      amount: 190_00,
      dueInDays: 9,
      categoryId: 'carAndTruck',
      isAutopay: true,
    },
    {
      name: 'Phone',
      amount: 85_00,
      dueInDays: 21,
      categoryId: 'phoneAndInternet',
    },
  ],
};

export const employee: Persona = {
  getSettings: (today) => ({
    payMode: 'schedule',
    paySchedule: createPaySchedule('biweekly', addDays(today, -5)),
    usualPay: { amount: 2150_00, tag: 'personal' },
    reserveRate: 30_00,
  }),
  balance: 3240_00,
  goals: [
    {
      name: 'Family vacation',
      target: 6000_00,
      share: 30_00,
      startedDaysAgo: 120,
      deadlineInDays: 240,
    },
    {
      name: 'Camera upgrade',
      target: 3200_00,
      share: 15_00,
      startedDaysAgo: 90,
    },
    {
      name: 'Studio deposit',
      target: 5000_00,
      share: 20_00,
      startingAmount: 750_00,
      startedDaysAgo: 90,
      isActive: false,
    },
  ],
  taxProfile: {
    filingStatus: 'married_joint',
    ownWages: 72_000_00,
    ownWithholding: 6_900_00,
    spouseWages: 88_000_00,
    spouseWithholding: 9_400_00,
    stateRate: 4_95,
  },
  incomes: [
    {
      notes: ['Paycheck'],
      tag: 'personal',
      gapDays: [14, 14],
      amount: [2150_00, 2150_00],
      lastDaysAgo: 5,
    },
    {
      notes: ['Portrait shoot', 'Wedding photos', 'Print sales'],
      gapDays: [16, 44],
      amount: [350_00, 1600_00],
      amountStep: 25_00,
      lastDaysAgo: 2,
    },
  ],
  expenses: [
    ...LIVING_EXPENSES,
    {
      notes: ['Lens rental'],
      categoryId: 'rentOrLease',
      gapDays: [35, 70],
      amount: [60_00, 180_00],
    },
    {
      notes: ['Social ads'],
      categoryId: 'advertising',
      gapDays: [25, 40],
      amount: [25_00, 75_00],
      amountStep: 5_00,
    },
  ],
  bills: [
    { name: 'Mortgage', amount: 1780_00, dueInDays: 13, isAutopay: true },
    { name: 'Childcare', amount: 210_00, dueInDays: 2, recurrence: 'weekly' },
    { name: 'Utilities', amount: 165_00, dueInDays: 6 },
    {
      name: 'Photo software',
      amount: 19_99,
      dueInDays: -3,
      categoryId: 'software',
      isAutopay: true,
    },
  ],
};
