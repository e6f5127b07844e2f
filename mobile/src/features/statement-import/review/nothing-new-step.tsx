import type { ImportReview } from '@ebbwise/core';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { PropsWithChildren } from 'react';

import {
  Button,
  EmptyState,
  type PressHandler,
  Screen,
} from '../../../components';

interface NothingNewStepProps extends PropsWithChildren {
  review: ImportReview;
  onReview: () => void;
  onChooseFile: PressHandler;
}

export function NothingNewStep({
  review,
  onReview,
  onChooseFile,
  children,
}: NothingNewStepProps) {
  const hasDuplicates = review.duplicates.length > 0;
  return (
    <Screen title="Import a statement">
      {children}
      <EmptyState
        icon={CopyCheck}
        tone={hasDuplicates ? 'good' : 'neutral'}
        title="Nothing new to add"
        message={
          hasDuplicates
            ? 'These transactions are already in Ebbwise.'
            : 'This file has no income or spending to import.'
        }
      >
        <Button label="Choose another file" onPress={onChooseFile} />
        {review.groups.length > 0 && (
          <Button
            label="Review the rows left out"
            variant="secondary"
            onPress={onReview}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
