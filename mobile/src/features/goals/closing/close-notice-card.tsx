import {
  dismissCloseNotice,
  findCloseNotice,
  formatDateRange,
  undoCloses,
} from '@ebbwise/core';
import { StyleSheet } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  HeadingRow,
  Text,
  useMoney,
} from '../../../components';
import { createLedgerSelector, useAppSelector, useToday } from '../../../store';
import { useCommit } from '../../saving';
import { openGoal } from '../open-goal';
import { AllocationRow } from './allocation-list';

const selectCloseNotice = createLedgerSelector(findCloseNotice);

/** Reports the latest automatic closes until the user accepts or undoes them. */
export function CloseNoticeCard() {
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  const notice = useAppSelector(selectCloseNotice);
  if (!notice) return null;
  const total = money.formatShort(notice.total);

  return (
    <Card testID="close-notice" style={styles.card}>
      <HeadingRow title={`${total} went to your goals`} />
      <Text variant="caption" color="muted">
        From the leftover of {formatDateRange(notice.range, today)}
        {notice.earlierTotal > 0 &&
          `, including ${money.formatShort(notice.earlierTotal)} from before`}
      </Text>
      {notice.allocations.map((allocation) => (
        <AllocationRow
          key={allocation.goalId}
          allocation={allocation}
          onOpenGoal={openGoal}
        />
      ))}
      <ButtonRow>
        {/* Undo empties whole closes, including what the user accepted before. */}
        {notice.earlierTotal === 0 && (
          <Button
            label="Undo"
            variant="plain"
            onPress={() =>
              commit(undoCloses, notice, {
                undoMessage: `${total} is back in your balance`,
              })
            }
          />
        )}
        <Button
          label="Got it"
          variant="secondary"
          onPress={() => commit(dismissCloseNotice, notice)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
