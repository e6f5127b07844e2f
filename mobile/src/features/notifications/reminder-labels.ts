import { formatCount } from '../../components';

export function describeLeadDays(leadDays: number): string {
  return leadDays === 0
    ? 'On the day only'
    : `${formatCount(leadDays, 'day')} before`;
}
