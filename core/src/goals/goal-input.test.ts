import {
  addTransfer,
  createWeeklyBuilder,
} from '../../../test/support/goal-ledgers';
import { createGoalInputSchema } from './goal-input';

let builder;

beforeEach(() => {
  builder = createWeeklyBuilder();
});

function listInvalidFields(overrides) {
  const { error } = createGoalInputSchema(builder.ledger).safeParse({
    id: 'new-goal',
    name: 'Laptop',
    target: '1,000',
    share: '40',
    deadline: null,
    isActive: true,
    startingAmount: '',
    isStartingAmountInBalance: true,
    ...overrides,
  });
  return error?.issues.flatMap(({ path }) => path) ?? [];
}

test('check 06: rejects a 40% share on top of 70%', () => {
  builder.addGoal(500_00, { share: 70_00 });

  expect(listInvalidFields({})).toEqual(['share']);
});

test('accepts shares that total exactly 100%', () => {
  builder.addGoal(500_00, { share: 60_00 });

  expect(listInvalidFields({})).toEqual([]);
});

test.each([
  ['a paused goal', { isActive: false }],
  ['a finished goal', { startingAmount: 500_00 }],
  ['the goal being edited', { id: 'new-goal' }],
])('the limit ignores the share of %s', (_, overrides) => {
  builder.addGoal(500_00, { share: 70_00, ...overrides });

  expect(listInvalidFields({})).toEqual([]);
});

test('rejects a starting amount above the target', () => {
  expect(listInvalidFields({ startingAmount: '1,000.01' })).toEqual([
    'startingAmount',
  ]);
});

test('rejects a target below what is saved', () => {
  const id = builder.addGoal(2000_00);
  addTransfer(builder, id, 'deposit', 1200_00);

  expect(listInvalidFields({ id })).toEqual(['target']);
});

test.each([
  ['name', ' '],
  ['name', 'n'.repeat(41)],
  ['target', '0'],
  ['target', 'lots'],
  ['share', ''],
  ['startingAmount', '-5'],
])('reports only the %s when it is "%s"', (field, text) => {
  expect(listInvalidFields({ [field]: text })).toEqual([field]);
});
