import {
  type Classification,
  retagTransactions,
  type Transaction,
} from '@ebbwise/core';
import { useState } from 'react';

import { Button, ButtonRow, formatCount, OptionSheet } from '../../components';
import { CATEGORY_OPTIONS } from '../categories';
import { useCommit } from '../saving';

interface RetagBarProps {
  transactions: readonly Transaction[];
  onSaved: () => void;
}

export function RetagBar({ transactions, onSaved }: RetagBarProps) {
  const commit = useCommit();
  const [isChoosingCategory, setIsChoosingCategory] = useState(false);

  const applyClassification = async (classification: Classification) => {
    const ids = new Set(transactions.map(({ id }) => id));
    const undoMessage = `${formatCount(ids.size, 'transaction')} tagged ${classification.tag}`;
    if (
      await commit(
        retagTransactions,
        { ids, ...classification },
        { undoMessage },
      )
    )
      onSaved();
  };
  const tagAsBusiness = () =>
    transactions.some(({ kind }) => kind === 'expense')
      ? setIsChoosingCategory(true)
      : applyClassification({ tag: 'business', categoryId: null });

  const isEmpty = transactions.length === 0;
  return (
    <>
      <ButtonRow>
        <Button
          label="Tag business"
          onPress={tagAsBusiness}
          disabled={isEmpty}
        />
        <Button
          label="Tag personal"
          variant="secondary"
          onPress={() =>
            applyClassification({ tag: 'personal', categoryId: null })
          }
          disabled={isEmpty}
        />
      </ButtonRow>
      {isChoosingCategory && (
        <OptionSheet
          title="Category for these expenses"
          options={CATEGORY_OPTIONS}
          value={null}
          onSelect={(categoryId) =>
            applyClassification({ tag: 'business', categoryId })
          }
          onClose={() => setIsChoosingCategory(false)}
        />
      )}
    </>
  );
}
