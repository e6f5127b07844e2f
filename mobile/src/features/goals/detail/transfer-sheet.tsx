import {
  amountInputSchema,
  canResumeGoal,
  type Cents,
  getMaxTransferAmount,
  type GoalState,
  previewGoalTransfer,
  transferGoalMoney,
} from '@ebbwise/core';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  AmountField,
  Card,
  FormSheet,
  RowGroup,
  SwitchField,
  useMoney,
  useSchemaForm,
  ValueLine,
} from '../../../components';
import { useLedger, useToday } from '../../../store';
import { useCommit, useNewId } from '../../saving';

const LABELS = {
  deposit: {
    title: 'Add money',
    submit: 'Add',
    limit: 'This goal needs',
    result: 'added to',
  },
  withdrawal: {
    title: 'Take money out',
    submit: 'Take out',
    limit: 'This goal holds',
    result: 'taken from',
  },
};

export type TransferDirection = keyof typeof LABELS;

function createTransferSchema(maxAmount: Cents, limitMessage: string) {
  return z.object({
    amount: amountInputSchema.refine(
      (amount) => amount <= maxAmount,
      limitMessage,
    ),
    shouldRefill: z.boolean(),
  });
}

interface TransferSheetProps {
  state: GoalState;
  direction: TransferDirection;
  onClose: () => void;
}

export function TransferSheet({
  state,
  direction,
  onClose,
}: TransferSheetProps) {
  const commit = useCommit();
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  const id = useNewId();
  const { goal, status, saved, progress } = state;
  const labels = LABELS[direction];
  const maxAmount = getMaxTransferAmount(state, direction);

  const schema = createTransferSchema(
    maxAmount,
    `${labels.limit} only ${money.formatShort(maxAmount)}`,
  );
  const form = useSchemaForm(schema, {
    amount: '',
    // What remains after a purchase is surplus, not a reason to save again.
    shouldRefill: status !== 'done' || saved === progress,
  });
  const { control } = form;
  const [amountText, shouldRefill] = useWatch({
    control,
    name: ['amount', 'shouldRefill'],
  });
  const resultingBalance = previewGoalTransfer(
    ledger,
    { kind: direction, amount: schema.shape.amount.catch(0).parse(amountText) },
    today,
  );
  const refillHint = canResumeGoal(ledger, goal)
    ? 'It leaves Done and saves toward its target again.'
    : 'It leaves Done paused, because its share is no longer free.';

  const saveTransfer = ({ amount }: z.output<typeof schema>) =>
    commit(
      transferGoalMoney,
      {
        id,
        goalId: goal.id,
        amount,
        kind: shouldRefill ? direction : 'release',
      },
      {
        undoMessage: `${money.formatShort(amount)} ${labels.result} ${goal.name}`,
      },
    );

  return (
    <FormSheet
      title={labels.title}
      submitLabel={labels.submit}
      form={form}
      onSubmit={saveTransfer}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        label="Amount"
        hint={`${labels.limit} ${money.formatShort(maxAmount)}.`}
        isLead
        autoFocus
      />
      <Card>
        <ValueLine
          label="Your balance after"
          value={money.format(resultingBalance)}
          valueColor={resultingBalance < 0 ? 'danger' : 'text'}
          testID="resulting-balance"
        />
      </Card>
      {status === 'done' && direction === 'withdrawal' && (
        <RowGroup>
          <SwitchField
            control={control}
            name="shouldRefill"
            label="Fill it up again"
            hint={shouldRefill ? refillHint : 'It stays in Done.'}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
