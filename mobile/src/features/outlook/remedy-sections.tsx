import {
  applyRemedy,
  type CalendarDate,
  formatDate,
  listRemedies,
  type MoneyFormatter,
  type Outlook,
  type Remedy,
} from '@ebbwise/core';
import { partition } from 'es-toolkit/array';
import truncate from 'es-toolkit/compat/truncate';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Target from 'lucide-react-native/icons/target';

import {
  type IconSource,
  ListRow,
  RowGroup,
  Section,
  useMoney,
} from '../../components';
import { useLedger, useToday } from '../../store';
import { useCommit } from '../saving';
import { formatBalance, formatOnDate } from './outlook-labels';

/** A longer name would push the date out of a row's two-line title. */
const MAX_NAME_LENGTH = 22;

interface RemedyLabels {
  icon: IconSource;
  title: string;
  subtitle: string;
  undoMessage: string;
}

function describeRemedy(
  remedy: Remedy,
  today: CalendarDate,
  money: MoneyFormatter,
): RemedyLabels {
  const effect =
    remedy.clearsAlert && remedy.tightDate
      ? `Covers you until ${formatDate(remedy.tightDate, today)}`
      : `Lowest balance becomes ${formatBalance(remedy.lowestBalance, money)}`;
  switch (remedy.kind) {
    case 'moveBill':
      return {
        icon: CalendarClock,
        title: `Pay ${truncate(remedy.occurrence.name, { length: MAX_NAME_LENGTH, omission: '…' })} ${formatOnDate(remedy.date, today)}`,
        subtitle: effect,
        undoMessage: `${remedy.occurrence.name} moved to ${formatDate(remedy.date, today)}`,
      };
    case 'takeFromGoal': {
      const amount = money.formatShort(remedy.amount);
      return {
        icon: Target,
        title: `Take ${amount} from ${remedy.goal.name}`,
        subtitle: remedy.clearsAlert
          ? `Leaves ${money.formatShort(remedy.remainingSavings)} saved`
          : effect,
        undoMessage: `${amount} taken from ${remedy.goal.name}`,
      };
    }
    case 'addIncome': {
      const amount = money.formatShort(remedy.amount);
      const deadline =
        remedy.date === today
          ? 'today'
          : `by ${formatDate(remedy.date, today)}`;
      return {
        icon: HandCoins,
        title: `Bring in ${amount} more ${deadline}`,
        subtitle:
          remedy.net < remedy.amount
            ? `Covers the dip with ${money.formatShort(remedy.net)} after tax`
            : effect,
        undoMessage: `${amount} added as expected income`,
      };
    }
  }
}

function RemedySection({
  title,
  remedies,
}: {
  title: string;
  remedies: readonly Remedy[];
}) {
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  if (remedies.length === 0) return null;

  return (
    <Section title={title}>
      <RowGroup>
        {remedies.map((remedy) => {
          const { undoMessage, ...labels } = describeRemedy(
            remedy,
            today,
            money,
          );
          return (
            <ListRow
              key={remedy.id}
              tone="action"
              {...labels}
              onPress={() => commit(applyRemedy, remedy, { undoMessage })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

export function RemedySections({ outlook }: { outlook: Outlook }) {
  const [fullRemedies, partialRemedies] = partition(
    listRemedies(useLedger(), outlook),
    ({ clearsAlert }) => clearsAlert,
  );
  return (
    <>
      <RemedySection
        title={
          fullRemedies.length > 1
            ? 'Any one of these clears it'
            : 'This clears it'
        }
        remedies={fullRemedies}
      />
      <RemedySection title="Part of the way" remedies={partialRemedies} />
    </>
  );
}
