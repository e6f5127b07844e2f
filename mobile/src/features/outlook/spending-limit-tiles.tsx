import {
  ALERT_WINDOW_DAYS,
  getRunway,
  getSafeToSpend,
  type Outlook,
} from '@ebbwise/core';

import {
  Figure,
  formatCount,
  Text,
  Tile,
  TileRow,
  useMoney,
} from '../../components';
import { formatOnDate } from './outlook-labels';

/** `outlook` must be the long-range one, which covers a year. */
export function SpendingLimitTiles({ outlook }: { outlook: Outlook }) {
  const money = useMoney();
  const safeAmount = getSafeToSpend(outlook);
  const runway = getRunway(outlook);

  return (
    <TileRow>
      <Tile testID="safe-to-spend" title="Safe to spend today">
        <Figure>{money.format(safeAmount)}</Figure>
        <Text variant="caption" color="muted">
          {safeAmount > 0
            ? `Leaves enough for the next ${ALERT_WINDOW_DAYS} days only`
            : `The next ${ALERT_WINDOW_DAYS} days need all you have`}
        </Text>
      </Tile>
      <Tile testID="runway" title="If nothing comes in">
        <Figure maxLength={11}>
          {runway ? formatCount(runway.dayCount, 'day') : 'Over a year'}
        </Figure>
        <Text variant="caption" color="muted">
          {runway
            ? `Your balance runs out ${formatOnDate(runway.endDate, outlook.today)}`
            : 'Your balance covers all that’s ahead'}
        </Text>
      </Tile>
    </TileRow>
  );
}
