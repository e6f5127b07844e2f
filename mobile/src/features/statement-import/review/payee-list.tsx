import {
  getGroupChoice,
  type PayeeGroup,
  type Tag,
  type Treatment,
} from '@ebbwise/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Footnote,
  HeadingRow,
  Intro,
  LinkButton,
  SearchBox,
  toOptions,
} from '../../../components';
import { TAG_OPTIONS } from '../../categories';
import type { DecisionProps, ReviewListProps } from './decision-props';
import { hasTag, PayeeCard } from './payee-card';
import { PayeeSheet } from './payee-sheet';
import { ReviewList } from './review-list';

const MIN_SEARCHABLE_GROUP_COUNT = 12;

const SECTIONS = toOptions<Treatment>({
  income: 'Income',
  taxPayment: 'Tax payments',
  expense: 'Spending',
  refund: 'Money back',
  exclude: 'Left out',
});

interface SectionItem {
  id: Treatment;
  title: string;
  groups: PayeeGroup[];
}

/** Sections go by the default treatment, so that a card never moves while it is edited. */
function listItems(
  groups: readonly PayeeGroup[],
  query: string,
): (SectionItem | PayeeGroup)[] {
  const searchText = query.trim().toLowerCase();
  return SECTIONS.flatMap(({ value: id, label: title }) => {
    const sectionGroups = groups.filter(
      ({ name, defaultChoice }) =>
        defaultChoice.treatment === id &&
        name.toLowerCase().includes(searchText),
    );
    if (sectionGroups.length === 0) return [];
    return [{ id, title, groups: sectionGroups }, ...sectionGroups];
  });
}

function SectionHeading({
  section: { id, title, groups },
  decisions,
  onDecide,
}: DecisionProps & { section: SectionItem }) {
  const tagAllGroups = (tag: Tag) => {
    const choices = { ...decisions.choices };
    for (const group of groups)
      choices[group.id] = { ...getGroupChoice(group, decisions), tag };
    onDecide({ choices });
  };
  return (
    <View style={styles.heading}>
      <HeadingRow title={title}>
        {groups.length > 1 && hasTag(id) && (
          <View style={styles.actions}>
            {TAG_OPTIONS.map(({ value: tag }) => (
              <LinkButton
                key={tag}
                label={`All ${tag}`}
                aria-label={`${title}: All ${tag}`}
                onPress={() => tagAllGroups(tag)}
              />
            ))}
          </View>
        )}
      </HeadingRow>
    </View>
  );
}

export function PayeeList({
  groups,
  header,
  decisions,
  onDecide,
}: ReviewListProps & { groups: PayeeGroup[] }) {
  const [query, setQuery] = useState('');
  const [openGroup, setOpenGroup] = useState<PayeeGroup | null>(null);
  const items = useMemo(() => listItems(groups, query), [groups, query]);
  const decisionProps = { decisions, onDecide };

  return (
    <>
      <ReviewList
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={(item) => ('groups' in item ? 'section' : 'group')}
        renderItem={({ item }) =>
          'groups' in item ? (
            <SectionHeading section={item} {...decisionProps} />
          ) : (
            <PayeeCard
              group={item}
              onOpen={() => setOpenGroup(item)}
              {...decisionProps}
            />
          )
        }
        ListEmptyComponent={<Footnote>No payee has that name.</Footnote>}
      >
        {header}
        <Intro
          title="Business or personal?"
          message="One choice covers a payee, and is remembered next time. Tap a name for its rows."
        />
        {groups.length >= MIN_SEARCHABLE_GROUP_COUNT && (
          <SearchBox label="Search payees" value={query} onChange={setQuery} />
        )}
      </ReviewList>
      {openGroup && (
        <PayeeSheet
          group={openGroup}
          onClose={() => setOpenGroup(null)}
          {...decisionProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 10, marginBottom: -6 },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 20,
  },
});
