import { formatDate, listAvailableBillOffers } from '@ebbwise/core';
import Repeat from 'lucide-react-native/icons/repeat';

import {
  formatCount,
  HeadingRow,
  Intro,
  LinkButton,
  RowGroup,
  SwitchRow,
  useMoney,
} from '../../../components';
import { useToday } from '../../../store';
import { RECURRENCE_LABELS } from '../../bills';
import { type ReviewListProps, setMembership } from './decision-props';
import { ReviewList } from './review-list';

export function BillOfferList({
  review,
  header,
  decisions,
  onDecide,
}: ReviewListProps) {
  const money = useMoney();
  const today = useToday();
  const { acceptedBillIds } = decisions;
  const offers = listAvailableBillOffers(review, decisions);
  const areAllAccepted = offers.every(({ id }) => acceptedBillIds.has(id));
  const toggleAllOffers = () =>
    onDecide({
      acceptedBillIds: new Set(
        areAllAccepted ? [] : offers.map(({ id }) => id),
      ),
    });

  return (
    <ReviewList
      data={offers}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, group, amount, recurrence, nextDue } }) => (
        <RowGroup>
          <SwitchRow
            icon={Repeat}
            tone={acceptedBillIds.has(id) ? 'action' : 'neutral'}
            title={group.name}
            subtitle={`${money.format(amount)} · ${RECURRENCE_LABELS[recurrence]} · next ${formatDate(nextDue, today)}`}
            isOn={acceptedBillIds.has(id)}
            onChange={(isOn) =>
              onDecide({
                acceptedBillIds: setMembership(acceptedBillIds, id, isOn),
              })
            }
          />
        </RowGroup>
      )}
    >
      {header}
      <Intro
        title="Track these as bills?"
        message="These charges repeat. As bills on autopay, they show on your calendar and count against your leftover before they’re due."
      />
      {offers.length > 1 && (
        <HeadingRow title={formatCount(offers.length, 'charge')}>
          <LinkButton
            label={areAllAccepted ? 'Track none' : 'Track all'}
            onPress={toggleAllOffers}
          />
        </HeadingRow>
      )}
    </ReviewList>
  );
}
