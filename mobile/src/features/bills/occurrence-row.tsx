import {
  formatDate,
  isOverdue,
  markOccurrencePaid,
  markOccurrenceUnpaid,
  type Occurrence,
} from '@ebbwise/core';
import { useState } from 'react';

import { Checkbox, ListRow, useMoney } from '../../components';
import { useToday } from '../../store';
import { useCommit } from '../saving';
import { describeOccurrence, describeOccurrenceStatus } from './bill-labels';
import { OccurrenceSheet } from './occurrence-sheet';

interface OccurrenceRowProps {
  occurrence: Occurrence;
  /** Titles the row with its due date, for a list of one bill's occurrences. */
  omitsName?: boolean;
}

/** One due date of a bill, with its paid toggle. Pressing it offers the other actions. */
export function OccurrenceRow({ occurrence, omitsName }: OccurrenceRowProps) {
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name, dueDate, amount, status } = occurrence;

  // Undo matters here: a paid row leaves the list of overdue bills.
  const setPaid = (isPaid: boolean) =>
    isPaid
      ? commit(markOccurrencePaid, occurrence, {
          undoMessage: `${name} marked paid`,
        })
      : commit(markOccurrenceUnpaid, occurrence);

  return (
    <>
      <ListRow
        testID="occurrence-row"
        title={omitsName ? formatDate(dueDate, today) : name}
        subtitle={
          omitsName
            ? describeOccurrenceStatus(occurrence, today)
            : describeOccurrence(occurrence, today)
        }
        subtitleColor={isOverdue(occurrence, today) ? 'danger' : 'muted'}
        value={money.format(status === 'skipped' ? 0 : -amount)}
        valueColor={status === 'skipped' ? 'muted' : 'text'}
        onPress={() => setIsSheetOpen(true)}
        leading={
          <Checkbox
            label={`${name}, due ${formatDate(dueDate, today)}, paid`}
            isChecked={status === 'paid'}
            onChange={setPaid}
          />
        }
      />
      {isSheetOpen && (
        <OccurrenceSheet
          occurrence={occurrence}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
