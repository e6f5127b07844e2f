import {
  canResumeGoal,
  describeShareLimit,
  formatRate,
  getAvailableShare,
  type Goal,
  moveGoal,
  pauseGoal,
  resumeGoal,
  summarizeGoals,
} from '@ebbwise/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';

import {
  ConfirmSheet,
  IconButton,
  ListRow,
  playHaptic,
  RowGroup,
  SwitchRow,
} from '../../../components';
import { useLedger } from '../../../store';
import { useCommit } from '../../saving';
import { openGoalForm } from '../open-goal';

/** The pause switch and the priority buttons of an unfinished goal. */
export function GoalControls({ goal }: { goal: Goal }) {
  const commit = useCommit();
  const ledger = useLedger();
  const [isResumeBlocked, setIsResumeBlocked] = useState(false);
  const { id, share, isPaused } = goal;
  const { unfinished } = summarizeGoals(ledger);
  const position = unfinished.findIndex((state) => state.goal.id === id) + 1;

  const setActive = (isActive: boolean) => {
    if (isActive && !canResumeGoal(ledger, goal)) setIsResumeBlocked(true);
    else void commit(isActive ? resumeGoal : pauseGoal, id);
  };
  const moveBy = (offset: number) => {
    playHaptic();
    return commit(moveGoal, { id, offset });
  };

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Active"
          subtitle={
            isPaused
              ? `Turn on to give it ${formatRate(share)} of each leftover.`
              : `Gets ${formatRate(share)} of each leftover.`
          }
          isOn={!isPaused}
          onChange={setActive}
        />
        {unfinished.length > 1 && (
          <ListRow
            title={`Priority ${position} of ${unfinished.length}`}
            subtitle="Higher goals fill first."
            accessory={
              <>
                <IconButton
                  label="Move up"
                  icon={ArrowUp}
                  disabled={position === 1}
                  onPress={() => moveBy(-1)}
                />
                <IconButton
                  label="Move down"
                  icon={ArrowDown}
                  disabled={position === unfinished.length}
                  onPress={() => moveBy(1)}
                />
              </>
            }
          />
        )}
      </RowGroup>
      {isResumeBlocked && (
        <ConfirmSheet
          title={`${formatRate(share)} no longer fits`}
          message={describeShareLimit(getAvailableShare(ledger, id))}
          confirmLabel="Change its share"
          confirmVariant="primary"
          cancelLabel="Keep it paused"
          onConfirm={() => openGoalForm(id)}
          onClose={() => setIsResumeBlocked(false)}
        />
      )}
    </>
  );
}
