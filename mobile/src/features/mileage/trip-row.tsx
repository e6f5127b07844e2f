import {
  applyMileageRate,
  deleteTrip,
  formatDate,
  formatDistance,
  formatMileageRate,
  getMileageRate,
  getRelativeDayName,
  type Trip,
} from '@ebbwise/core';
import { router } from 'expo-router';

import { ListRow, SwipeableCardRow, useMoney } from '../../components';
import { useAppSelector, useToday } from '../../store';
import { useCommit } from '../saving';

interface TripRowProps {
  trip: Trip;
  isFirst: boolean;
  isLast: boolean;
}

export function TripRow({ trip, ...position }: TripRowProps) {
  const { id, date, distance, purpose } = trip;
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  const rate = useAppSelector(({ ledger }) => getMileageRate(ledger, date));
  const dayName = getRelativeDayName(date, today) ?? formatDate(date, today);
  const amount = money.format(applyMileageRate(distance, rate));
  return (
    <SwipeableCardRow
      {...position}
      onDelete={() => commit(deleteTrip, id, { undoMessage: 'Trip deleted' })}
    >
      {(isSwiping) => (
        <ListRow
          testID="trip-row"
          title={purpose}
          subtitle={`${dayName} · ${amount} at ${formatMileageRate(rate)}`}
          value={`${formatDistance(distance)} mi`}
          disabled={isSwiping}
          onPress={() => router.push(`/mileage/${id}`)}
        />
      )}
    </SwipeableCardRow>
  );
}
