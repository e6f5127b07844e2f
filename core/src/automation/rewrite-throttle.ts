import { millisecondsInHour } from 'date-fns/constants';

import { type Draft, mergeChanges, type Rule } from '../ledger/change';
import { updateSettings } from '../settings/settings-rules';

/**
 * A rule cannot identify its device, only its clock. The interval is short
 * because a correct clock later passes through the same times.
 */
const REWRITE_INTERVAL_MS = millisecondsInHour;

/**
 * Limits `rule` to one rewrite per interval of a record that was rolled back on
 * an earlier date. Without the limit, two devices whose dates differ would write
 * and roll back that record in a loop.
 */
export function throttleRewrites(rule: Rule<undefined>): Rule<undefined> {
  return (ledger, input, context) => {
    const { today, now } = context;
    // Entries after `now` are kept, because they throttle a device with a later clock.
    const unexpiredRewrites = ledger.settings.automaticRewrites.filter(
      ({ writtenAt }) => writtenAt > now - REWRITE_INTERVAL_MS,
    );
    const throttledIds = new Set(
      unexpiredRewrites
        .filter(({ writtenAt }) => writtenAt <= now)
        .flatMap(({ recordIds }) => recordIds),
    );
    const isRewrite = ({ id }: Draft) => {
      const tombstone = ledger.tombstones.get(id);
      return tombstone?.isRollback === true && tombstone.deletedOn < today;
    };

    const change = rule(ledger, input, context);
    const put = (change.put ?? []).filter(
      (draft) => !(isRewrite(draft) && throttledIds.has(draft.id)),
    );
    const recordIds = put.filter(isRewrite).map(({ id }) => id);
    if (recordIds.length === 0) return { ...change, put };

    const automaticRewrites = [
      ...unexpiredRewrites,
      { writtenAt: now, recordIds },
    ];
    return {
      ...change,
      ...mergeChanges([
        { ...change, put },
        updateSettings(ledger, { automaticRewrites }),
      ]),
    };
  };
}
