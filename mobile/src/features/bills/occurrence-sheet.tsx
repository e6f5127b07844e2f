import {
  amountInputSchema,
  formatAmountInput,
  formatDate,
  markOccurrencePaid,
  markOccurrenceUnpaid,
  type Occurrence,
  type OccurrenceKey,
  type OverrideInput,
  overrideOccurrence,
  type Rule,
} from '@ebbwise/core';
import { type Href, router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { z } from 'zod';

import {
  AmountField,
  DateSheet,
  FormSheet,
  ListRow,
  RowGroup,
  Sheet,
  SheetModal,
  Text,
  useMoney,
  useSchemaForm,
} from '../../components';
import { useToday } from '../../store';
import { useCommit } from '../saving';
import { describeOccurrence } from './bill-labels';

const amountFormSchema = z.object({ amount: amountInputSchema });

type Changes = OverrideInput['changes'];

interface OccurrenceSheetProps {
  occurrence: Occurrence;
  onClose: () => void;
}

export function OccurrenceSheet({ occurrence, onClose }: OccurrenceSheetProps) {
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  const [editedField, setEditedField] = useState<'dueDate' | 'amount' | null>(
    null,
  );
  const { billId, cycle, name, dueDate, amount, status, payments } = occurrence;
  const amountForm = useSchemaForm(amountFormSchema, {
    amount: formatAmountInput(amount),
  });
  const [payment] = payments;

  const setPaid = (rule: Rule<OccurrenceKey>, undoMessage: string) => {
    onClose();
    return commit(rule, occurrence, { undoMessage });
  };
  const commitOverride = (changes: Changes, undoMessage: string) =>
    commit(overrideOccurrence, { billId, cycle, changes }, { undoMessage });
  const saveOverride = (changes: Changes, undoMessage: string) => {
    onClose();
    return commitOverride(changes, undoMessage);
  };
  // Closes only once saved, so that a failure keeps the typed amount.
  const saveAmount = async (changes: Changes) => {
    const isSaved = await commitOverride(changes, `${name} changed`);
    if (isSaved) onClose();
    return isSaved;
  };
  const openScreen = (href: Href) => {
    onClose();
    router.push(href);
  };
  const stopEditing = () => setEditedField(null);

  return (
    <SheetModal label={name} onClose={editedField ? stopEditing : onClose}>
      {editedField === null && (
        <Sheet title={name} onClose={onClose}>
          <Text color="muted">
            {money.format(amount)} · {describeOccurrence(occurrence, today)}
          </Text>
          {status === 'unpaid' && (
            <RowGroup>
              <ListRow
                icon={Check}
                tone="good"
                title="Mark paid today"
                hasChevron={false}
                onPress={() =>
                  setPaid(markOccurrencePaid, `${name} marked paid`)
                }
              />
              <ListRow
                icon={CalendarClock}
                tone="action"
                title="Move to another day"
                onPress={() => setEditedField('dueDate')}
              />
              <ListRow
                icon={Banknote}
                tone="action"
                title="Change this amount"
                onPress={() => setEditedField('amount')}
              />
              <ListRow
                icon={SkipForward}
                title="Skip this one"
                hasChevron={false}
                onPress={() =>
                  saveOverride({ isSkipped: true }, `${name} skipped`)
                }
              />
              <ListRow
                icon={Pencil}
                title="Edit the bill"
                onPress={() => openScreen(`/bills/${billId}/edit`)}
              />
            </RowGroup>
          )}
          {status === 'skipped' && (
            <RowGroup>
              <ListRow
                icon={Undo}
                tone="action"
                title="Don’t skip it"
                hasChevron={false}
                onPress={() =>
                  saveOverride({ isSkipped: false }, `${name} is due again`)
                }
              />
            </RowGroup>
          )}
          {payment && (
            <RowGroup>
              <ListRow
                icon={Pencil}
                tone="action"
                title="Edit the payment"
                subtitle="Change its date or amount"
                onPress={() =>
                  openScreen({
                    pathname: '/transaction/[id]',
                    params: { id: payment.id },
                  })
                }
              />
              <ListRow
                icon={Undo}
                title="Mark unpaid"
                hasChevron={false}
                onPress={() =>
                  setPaid(markOccurrenceUnpaid, `${name} marked unpaid`)
                }
              />
            </RowGroup>
          )}
        </Sheet>
      )}
      {editedField === 'dueDate' && (
        <DateSheet
          title="Move to"
          value={dueDate}
          today={today}
          onSelect={(date) =>
            saveOverride(
              { dueDate: date },
              `${name} moved to ${formatDate(date, today)}`,
            )
          }
          onClose={stopEditing}
        />
      )}
      {editedField === 'amount' && (
        <FormSheet
          title={name}
          form={amountForm}
          onSubmit={saveAmount}
          onClose={stopEditing}
        >
          <AmountField
            control={amountForm.control}
            name="amount"
            label="Amount"
            hint={`For ${formatDate(dueDate, today)} only.`}
            isLead
            autoFocus
          />
        </FormSheet>
      )}
    </SheetModal>
  );
}
