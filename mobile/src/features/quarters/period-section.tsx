import {
  createCalendarFile,
  formatWeekdayDate,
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
  useMoney,
  ValueLine,
} from '../../components';
import { useServices, useSettings, useToday } from '../../store';
import { useFileShare } from '../sharing';
import { formatIncomePeriod, STATUS_APPEARANCES } from './quarter-labels';

function CalendarButton({ taxYear }: { taxYear: number }) {
  const { clock } = useServices();
  const settings = useSettings();
  const { shareFile } = useFileShare(() =>
    Promise.resolve({
      name: `estimated-tax-${taxYear}.ics`,
      mimeType: 'text/calendar',
      content: createCalendarFile(taxYear, settings, clock.now()),
    }),
  );
  return (
    <Button
      label="Add to my calendar"
      icon={CalendarPlus}
      variant="secondary"
      onPress={shareFile}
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
      {today <= deadline && <CalendarButton taxYear={summary.taxYear} />}
    </Section>
  );
}
