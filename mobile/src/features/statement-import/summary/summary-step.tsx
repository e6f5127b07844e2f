import {
  type CalendarDate,
  confirmImport,
  type ImportInput,
  type Ledger,
  planImport,
  scaleProgress,
  summarizeImport,
} from '@ebbwise/core';
import { delay } from 'es-toolkit/promise';
import { useCallback, useRef, useState } from 'react';

import { Button, formatCount, Screen } from '../../../components';
import { useInitialLedger, useToday } from '../../../store';
import { useCommit } from '../../saving';
import { ProgressState } from '../progress-state';
import { useTask } from '../use-task';
import type { ImportOutcome } from './done-step';
import { SummaryCards } from './summary-cards';

function* planAndSummarize(
  ledger: Ledger,
  input: ImportInput,
  today: CalendarDate,
) {
  const plan = yield* scaleProgress(0, 0.4, planImport(ledger, input, today));
  const summary = yield* scaleProgress(0.4, 1, summarizeImport(plan, today));
  return { plan, summary };
}

interface SummaryStepProps {
  title: string;
  input: ImportInput;
  onSaved: (outcome: ImportOutcome) => void;
}

export function SummaryStep({ title, input, onSaved }: SummaryStepProps) {
  const commit = useCommit();
  const today = useToday();
  // A snapshot, or saving would start the summary again. confirmImport handles later changes.
  const ledger = useInitialLedger();
  const [isSaving, setIsSaving] = useState(false);
  const isLocked = useRef(false);
  const { progress, result } = useTask(
    useCallback(
      () => planAndSummarize(ledger, input, today),
      [ledger, input, today],
    ),
  );

  if (!result) {
    return (
      <Screen title={title}>
        <ProgressState
          title="Adding it up"
          fileName={input.fileName}
          fraction={progress}
        />
      </Screen>
    );
  }

  const { plan, summary } = result;
  const saveImport = async () => {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSaving(true);
    // Lets the button's new label render before a large write occupies the thread.
    await delay(0);
    if (await commit(confirmImport, plan)) {
      onSaved({ importId: plan.importId, summary });
    } else {
      isLocked.current = false;
      setIsSaving(false);
    }
  };
  const label =
    summary.addedCount > 0
      ? `Import ${formatCount(summary.addedCount, 'transaction')}`
      : 'Finish';

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={isSaving ? 'Saving…' : label}
          disabled={isSaving}
          onPress={saveImport}
        />
      }
    >
      <SummaryCards
        summary={summary}
        problemCount={input.review.statement.problems.length}
      />
    </Screen>
  );
}
