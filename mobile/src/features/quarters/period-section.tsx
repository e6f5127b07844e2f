import {
  createDueDateEvent,
  formatWeekdayDate,
  type QuarterKey,
  type QuarterSummary,
} from '@ebbwise/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import {
  Button,
  Card,
  Divider,
  Footnote,
  Pill,
  Section,
  useErrorToast,
  useMoney,
  ValueLine,
} from '../../components';
import { useServices, useSettings, useToday } from '../../store';
import { formatIncomePeriod, STATUS_APPEARANCES } from './quarter-labels';

function CalendarButton({ quarterKey }: { quarterKey: QuarterKey }) {
  const { openEventEditor } = useServices();
  const settings = useSettings();
  const showError = useErrorToast(
    'Your calendar didn’t open. Check that you have a calendar app, and that Ebbwise may use it.',
  );
  return (
    <Button
      label="Add to my calendar"
      icon={CalendarPlus}
      variant="secondary"
      onPress={() =>
        openEventEditor(createDueDateEvent(quarterKey, settings)).catch(
          showError,
        )
      }
    />
  );
}

export function PeriodSection({ summary }: { summary: QuarterSummary }) {
  const money = useMoney();
  const today = useToday();
  const { status, income, reserved, dueDate, deadline } = summary;
  const { label, tone } = STATUS_APPEARANCES[status];
  const hasLaterDeadline = deadline > dueDate;

  return (
    <Section title="This quarter" action={<Pill label={label} tone={tone} />}>
      <Card>
        <ValueLine label="Covers" value={formatIncomePeriod(summary)} />
        <ValueLine label="Business income" value={money.format(income)} />
        <ValueLine
          label="Reserved from it"
          value={money.format(reserved)}
          valueColor="tax"
        />
        <Divider />
        <ValueLine label="Due" value={formatWeekdayDate(dueDate, today)} />
        {hasLaterDeadline && (
          <ValueLine
            label="Legal deadline"
            value={formatWeekdayDate(deadline, today)}
            testID="legal-deadline"
          />
        )}
      </Card>
      {hasLaterDeadline && (
        <Footnote>
          The due date is a weekend or a holiday, so a payment is on time until
          the next business day.
        </Footnote>
      )}
      {dueDate >= today && <CalendarButton quarterKey={summary} />}
    </Section>
  );
}
