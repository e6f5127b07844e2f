import {
  addDays,
  formatDate,
  getEarlierDate,
  getYearRange,
  type RateCheck,
  updateTaxProfile,
} from '@ebbwise/core';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';

import { Banner, LinkButton, useMoney } from '../../components';
import { useToday } from '../../store';
import { useCommit } from '../saving';
import { ProfitOverrideLink } from './profit-override-link';

/** Names what could make the verdict wrong, and offers the fix. */
export function ForecastWarnings({ check }: { check: RateCheck }) {
  const commit = useCommit();
  const money = useMoney();
  const today = useToday();
  const { profile, forecast } = check.estimate;
  const { taxYear } = profile;
  const { isRough, isOverrideStale, midYearStart } = check.warnings;

  return (
    <>
      {isRough && (
        <Banner
          tone="caution"
          icon={Info}
          title="Only a rough guess so far"
          message="It takes about two months of income to see your pace. You may know better."
          actions={
            <ProfitOverrideLink
              label="Enter the profit I expect"
              profile={profile}
            />
          }
        />
      )}
      {isOverrideStale && (
        <Banner
          tone="caution"
          icon={Info}
          title="Your profit figure looks out of date"
          message={`You entered ${money.formatRounded(forecast.profit)}, and you’ve logged ${money.formatRounded(forecast.profitToDate)}.`}
          actions={
            <LinkButton
              label="Go by what I’ve logged"
              onPress={() =>
                commit(
                  updateTaxProfile,
                  { taxYear, profitOverride: null },
                  { undoMessage: 'Your own figure was removed' },
                )
              }
            />
          }
        />
      )}
      {midYearStart && (
        <Banner
          tone="neutral"
          icon={CalendarClock}
          title={`Your records start on ${formatDate(midYearStart, today)}`}
          message={`Earned anything in ${taxYear} before that? It raises your tax. One total is enough.`}
          actions={
            <>
              <LinkButton
                label="Add earlier income"
                onPress={() =>
                  router.push({
                    pathname: '/transaction/new',
                    params: {
                      date: getEarlierDate(
                        addDays(midYearStart, -1),
                        getYearRange(taxYear).end,
                      ),
                      isEarlierIncome: 'true',
                    },
                  })
                }
              />
              <LinkButton
                label="It’s all here"
                onPress={() =>
                  commit(updateTaxProfile, { taxYear, isIncomeComplete: true })
                }
              />
            </>
          }
        />
      )}
    </>
  );
}
