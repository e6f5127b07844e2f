import {
  getRememberedOptions,
  type IncrementalTask,
  type Ledger,
  precomputeReviewLists,
  type ReadOptions,
  readStatementIncrementally,
  reviewStatement,
  scaleProgress,
  STATEMENT_REFUSALS,
  type ImportReview,
  type ReviewOptions,
} from '@ebbwise/core';
import { useCallback, useState } from 'react';

import { type PressHandler, Screen } from '../../components';
import { useInitialLedger, useToday } from '../../store';
import type { StatementFile } from './choose/pick-statement';
import { RefusalStep } from './choose/refusal-step';
import { ProgressState } from './progress-state';
import { ColumnsStep } from './questions/columns-step';
import { CurrencyQuestion, ReadingQuestion } from './questions/questions';
import { readPreview } from './questions/read-preview';
import { ReviewSteps } from './review/review-steps';
import type { ImportOutcome } from './summary/done-step';
import { useTask } from './use-task';

function* readAndReview(
  ledger: Ledger,
  text: string,
  readOptions: ReadOptions,
  reviewOptions: ReviewOptions,
): IncrementalTask<ImportReview> {
  const statement = yield* scaleProgress(
    0,
    0.5,
    readStatementIncrementally(text, readOptions),
  );
  const review = yield* scaleProgress(
    0.5,
    0.95,
    reviewStatement(ledger, statement, reviewOptions),
  );
  yield* scaleProgress(0.95, 1, precomputeReviewLists(review));
  return review;
}

interface ReadStepProps {
  file: StatementFile;
  onSaved: (outcome: ImportOutcome) => void;
  onChooseFile: PressHandler;
  onRestart: () => void;
}

/** Reads the file, asks what it leaves open, and then starts the review. */
export function ReadStep({
  file,
  onSaved,
  onChooseFile,
  onRestart,
}: ReadStepProps) {
  // Snapshots: a sync or midnight must not restart a review in progress.
  const ledger = useInitialLedger();
  const [today] = useState(useToday());
  const [remembered] = useState(() =>
    getRememberedOptions(ledger, readPreview(file.text, {}).layoutKey),
  );
  // Two banks can share a header and not a sign, so other answers are only preselected.
  const [readOptions, setReadOptions] = useState<ReadOptions>(
    remembered.columns ? { columns: remembered.columns } : {},
  );
  const [includesForeignRows, setIncludesForeignRows] = useState<boolean>();
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { progress, result: review } = useTask(
    useCallback(
      () =>
        readAndReview(ledger, file.text, readOptions, {
          today,
          includesForeignRows,
        }),
      [ledger, file, readOptions, today, includesForeignRows],
    ),
  );

  if (!review) {
    return (
      <Screen title="Import a statement">
        <ProgressState
          title="Reading your statement"
          fileName={file.name}
          fraction={progress}
        />
      </Screen>
    );
  }

  const { statement } = review;
  if (statement.refusal) {
    return (
      <RefusalStep
        message={STATEMENT_REFUSALS[statement.refusal]}
        onChooseFile={onChooseFile}
      />
    );
  }

  const [question] = statement.questions;
  if (isEditingColumns || question === 'columns') {
    return (
      <ColumnsStep
        text={file.text}
        statement={statement}
        initialOptions={readOptions}
        onDone={(options) => {
          setIsEditingColumns(false);
          setReadOptions(options);
        }}
        onBack={isEditingColumns ? () => setIsEditingColumns(false) : onRestart}
      />
    );
  }
  if (question) {
    return (
      <ReadingQuestion
        key={question}
        question={question}
        text={file.text}
        options={readOptions}
        remembered={remembered}
        onAnswer={setReadOptions}
      />
    );
  }
  if (includesForeignRows === undefined && review.foreignRows.length > 0) {
    return (
      <CurrencyQuestion
        rows={review.foreignRows}
        onAnswer={setIncludesForeignRows}
      />
    );
  }
  return (
    <ReviewSteps
      fileName={file.name}
      readOptions={readOptions}
      review={review}
      onEditColumns={() => setIsEditingColumns(true)}
      onSaved={onSaved}
      onChooseFile={onChooseFile}
      onRestart={onRestart}
    />
  );
}
