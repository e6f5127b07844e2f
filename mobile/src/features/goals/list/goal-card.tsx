import { formatRate, type GoalState, moveGoal } from '@ebbwise/core';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card, Icon, Pill, Text, Touchable } from '../../../components';
import { MIN_TOUCH_SIZE, useWidthClass } from '../../../theme';
import { useCommit } from '../../saving';
import { GoalProgress } from '../goal-progress';
import { openGoal } from '../open-goal';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface GoalCardProps {
  state: GoalState;
  isSortable: boolean;
}

export function GoalCard({ state, isSortable }: GoalCardProps) {
  const commit = useCommit();
  const isStacked = useWidthClass() === 'stacked';
  const { id, name, share } = state.goal;
  const runMoveAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const offset = nativeEvent.actionName === 'moveUp' ? -1 : 1;
    void commit(moveGoal, { id, offset });
  };

  return (
    <View testID="goal-card">
      <Touchable
        onPress={() => openGoal(id)}
        accessibilityActions={isSortable ? MOVE_ACTIONS : []}
        onAccessibilityAction={runMoveAction}
      >
        <Card>
          <View style={[styles.header, isSortable && styles.besideHandle]}>
            <Text
              variant="heading"
              numberOfLines={3}
              style={isStacked ? styles.stackedName : styles.name}
            >
              {name}
            </Text>
            {state.status === 'paused' ? (
              <Pill label="Paused" />
            ) : (
              <Pill label={`${formatRate(share)} share`} tone="action" />
            )}
          </View>
          <GoalProgress state={state} />
        </Card>
      </Touchable>
      {isSortable && (
        <View testID="goal-handle" style={styles.handlePosition}>
          <Sortable.Handle style={styles.handle}>
            <Icon source={GripVertical} size={18} />
          </Sortable.Handle>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 8,
  },
  besideHandle: { paddingRight: 28 },
  name: { flexGrow: 1, flexBasis: 110, minWidth: 110, paddingTop: 1 },
  stackedName: { width: '100%' },
  handlePosition: { position: 'absolute', top: 7, right: 3 },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
