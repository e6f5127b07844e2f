import {
  adjustReserve,
  amountInputSchema,
  type Cents,
  type ReserveAdjustmentInput,
} from '@ebbwise/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { z } from 'zod';

import {
  AmountField,
  Button,
  ButtonRow,
  FormSheet,
  useMoney,
  useSchemaForm,
} from '../../components';
import { selectBalance, useAppSelector } from '../../store';
import { useCommit, useNewId } from '../saving';

type Direction = ReserveAdjustmentInput['direction'];

interface AdjustmentProps {
  year: number;
  held: Cents;
}

interface AdjustmentSheetProps extends AdjustmentProps {
  direction: Direction;
  onClose: () => void;
}

function AdjustmentSheet({
  year,
  held,
  direction,
  onClose,
}: AdjustmentSheetProps) {
  const commit = useCommit();
  const money = useMoney();
  const id = useNewId();
  const { balance } = useAppSelector(selectBalance);
  const { title, hint, submitLabel, outcome, amountSchema } = {
    add: {
      title: `Add to the ${year} reserve`,
      hint: `Comes out of your balance of ${money.format(balance)}.`,
      submitLabel: 'Add to reserve',
      outcome: 'added to your reserve',
      amountSchema: amountInputSchema,
    },
    release: {
      title: `Release from the ${year} reserve`,
      hint: `Goes back to your balance. ${money.format(held)} is held.`,
      submitLabel: 'Release to balance',
      outcome: 'released to your balance',
      amountSchema: amountInputSchema.refine(
        (amount) => amount <= held,
        `Only ${money.format(held)} is held for ${year}`,
      ),
    },
  }[direction];
  const form = useSchemaForm(z.object({ amount: amountSchema }), {
    amount: '',
  });

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={submitLabel}
      onSubmit={({ amount }) =>
        commit(
          adjustReserve,
          { id, taxYear: year, direction, amount },
          { undoMessage: `${money.formatShort(amount)} ${outcome}` },
        )
      }
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        hint={hint}
        isLead
        autoFocus
      />
    </FormSheet>
  );
}

export function AdjustmentButtons(props: AdjustmentProps) {
  const [direction, setDirection] = useState<Direction | null>(null);
  return (
    <>
      <ButtonRow>
        <Button
          label="Add"
          icon={Plus}
          variant="secondary"
          onPress={() => setDirection('add')}
        />
        {props.held > 0 && (
          <Button
            label="Release"
            icon={Minus}
            variant="secondary"
            onPress={() => setDirection('release')}
          />
        )}
      </ButtonRow>
      {direction && (
        <AdjustmentSheet
          {...props}
          direction={direction}
          onClose={() => setDirection(null)}
        />
      )}
    </>
  );
}
