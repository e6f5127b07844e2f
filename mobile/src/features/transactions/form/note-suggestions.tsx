import { listNoteSuggestions, type Transaction } from '@ebbwise/core';
import { useWatch } from 'react-hook-form';

import { Chip, ChipRow } from '../../../components';
import { useInitialLedger } from '../../../store';
import { useTransactionForm } from './use-transaction-form';

export function NoteSuggestions() {
  const { control, setValue, clearErrors } = useTransactionForm();
  const [kind, typedNote] = useWatch({ control, name: ['kind', 'note'] });
  const suggestions = listNoteSuggestions(
    useInitialLedger().transactions,
    kind,
    typedNote,
  );
  if (suggestions.length === 0) return null;

  const applySuggestion = ({ note, tag, categoryId }: Transaction) => {
    setValue('note', note, { shouldDirty: true });
    setValue('tag', tag);
    setValue('categoryId', categoryId);
    clearErrors(['note', 'categoryId']);
  };

  return (
    <ChipRow>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.id}
          label={suggestion.note}
          aria-label={`Use note ${suggestion.note}`}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
