import {
  DEFAULT_DECISIONS,
  hasEntriesToImport,
  type ImportDecisions,
  type ImportInput,
  listAvailableBillOffers,
  listKnownEntries,
  listNewGroups,
} from '@ebbwise/core';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';

import {
  Button,
  ConfirmSheet,
  type PressHandler,
  Screen,
} from '../../../components';
import type { ImportOutcome } from '../summary/done-step';
import { SummaryStep } from '../summary/summary-step';
import { BillOfferList } from './bill-offer-list';
import { FileCard } from './file-card';
import { MatchList } from './match-list';
import { NothingNewStep } from './nothing-new-step';
import { PayeeList } from './payee-list';

interface ReviewStepsProps extends Omit<ImportInput, 'decisions'> {
  onEditColumns: () => void;
  onSaved: (outcome: ImportOutcome) => void;
  onChooseFile: PressHandler;
  onRestart: () => void;
}

export function ReviewSteps({
  fileName,
  readOptions,
  review,
  onEditColumns,
  onSaved,
  onChooseFile,
  onRestart,
}: ReviewStepsProps) {
  const [decisions, setDecisions] = useState(DEFAULT_DECISIONS);
  const [isReviewing, setIsReviewing] = useState(() =>
    hasEntriesToImport(review),
  );
  const [stepIndex, setStepIndex] = useState(0);
  const [pendingExit, setPendingExit] = useState<{ run: () => void }>();
  const groups = listNewGroups(review, decisions.separateIds);
  const input = useMemo(
    () => ({ fileName, readOptions, review, decisions }),
    [fileName, readOptions, review, decisions],
  );

  const requestExit = (run: () => void) => {
    if (decisions === DEFAULT_DECISIONS) run();
    else setPendingExit({ run });
  };
  // The back button, the Android back key and the iOS swipe all go back one step.
  usePreventRemove(true, () => {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else requestExit(onRestart);
  });

  const fileCard = (
    <FileCard
      fileName={fileName}
      review={review}
      onEditColumns={() => requestExit(onEditColumns)}
    />
  );
  if (!isReviewing) {
    return (
      <NothingNewStep
        review={review}
        onReview={() => setIsReviewing(true)}
        onChooseFile={onChooseFile}
      >
        {fileCard}
      </NothingNewStep>
    );
  }

  // A decision adds or removes only later steps, so stepIndex stays valid.
  const steps = [
    listKnownEntries(review).length > 0 && 'matches',
    groups.length > 0 && 'payees',
    listAvailableBillOffers(review, decisions).length > 0 && 'bills',
    'summary',
  ].filter(Boolean);
  const step = steps[stepIndex];
  const title = `Step ${stepIndex + 1} of ${steps.length}`;
  if (step === 'summary')
    return <SummaryStep title={title} input={input} onSaved={onSaved} />;

  const listProps = {
    review,
    decisions,
    header: stepIndex === 0 && fileCard,
    onDecide: (changes: Partial<ImportDecisions>) =>
      setDecisions({ ...decisions, ...changes }),
  };
  return (
    <Screen
      title={title}
      isScrollable={false}
      footer={
        <Button label="Continue" onPress={() => setStepIndex(stepIndex + 1)} />
      }
    >
      {step === 'matches' && <MatchList {...listProps} />}
      {step === 'payees' && <PayeeList {...listProps} groups={groups} />}
      {step === 'bills' && <BillOfferList {...listProps} />}
      {pendingExit && (
        <ConfirmSheet
          title="Discard your choices?"
          message="Nothing from this file has been saved yet."
          confirmLabel="Discard"
          cancelLabel="Keep sorting"
          onConfirm={pendingExit.run}
          onClose={() => setPendingExit(undefined)}
        />
      )}
    </Screen>
  );
}
