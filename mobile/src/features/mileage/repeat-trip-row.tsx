import { formatMiles, repeatLastTrip } from '@ebbwise/core';
import truncate from 'es-toolkit/compat/truncate';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';

import { ListRow, playHaptic, RowGroup } from '../../components';
import { useLedger } from '../../store';
import { useCommit } from '../saving';

const PURPOSE_PREVIEW_LENGTH = 40;

export function RepeatTripRow() {
  const commit = useCommit();
  const lastTrip = useLedger().trips.at(-1);
  if (!lastTrip) return null;

  const miles = formatMiles(lastTrip.distance);
  const purpose = truncate(lastTrip.purpose, {
    length: PURPOSE_PREVIEW_LENGTH,
    omission: '…',
  });
  const repeatTrip = () => {
    playHaptic();
    return commit(repeatLastTrip, undefined, {
      undoMessage: `${miles} logged for today`,
    });
  };
  return (
    <RowGroup>
      <ListRow
        icon={Repeat}
        tone="action"
        title="Repeat last trip"
        subtitle={`${miles} · ${purpose}`}
        actionIcon={Plus}
        onPress={repeatTrip}
      />
    </RowGroup>
  );
}
