import {
  findBalanceCheck,
  getYear,
  getYearRange,
  type ImportSummary,
  listUnrecordedQuarters,
} from '@ebbwise/core';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';

import {
  Button,
  EmptyState,
  formatCount,
  goBack,
  ListRow,
  type PressHandler,
  RowGroup,
  Screen,
  useMoney,
} from '../../../components';
import {
  selectBalance,
  useAppSelector,
  useLedger,
  useToday,
} from '../../../store';
import { UndoImportSheet } from '../undo-import-sheet';

export interface ImportOutcome {
  importId: string;
  summary: ImportSummary;
}

interface DoneStepProps {
  outcome: ImportOutcome;
  onChooseFile: PressHandler;
  onRestart: () => void;
}

export function DoneStep({
  outcome: { importId, summary },
  onChooseFile,
  onRestart,
}: DoneStepProps) {
  const money = useMoney();
  const { balance } = useAppSelector(selectBalance);
  const ledger = useLedger();
  const today = useToday();
  const hasUnrecordedQuarter = [getYear(today) - 1, getYear(today)].some(
    (year) =>
      listUnrecordedQuarters(ledger, getYearRange(year).start, today).length >
      0,
  );
  const canUndo = ledger.statementImports.some(({ id }) => id === importId);
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);

  const footer = (
    <>
      <Button label="Done" onPress={goBack} />
      {canUndo && (
        <Button
          label="Undo this import"
          variant="plain"
          onPress={() => setIsConfirmingUndo(true)}
        />
      )}
    </>
  );
  return (
    <Screen title="Import a statement" footer={footer}>
      <EmptyState
        icon={Check}
        tone="good"
        title={
          summary.addedCount > 0
            ? `${formatCount(summary.addedCount, 'transaction')} imported`
            : 'You’re up to date'
        }
        message={`Your balance is ${money.format(balance)}.`}
      />
      <RowGroup>
        {!findBalanceCheck(ledger) && (
          <ListRow
            icon={Wallet}
            tone="action"
            title="Update your balance"
            subtitle="It starts from zero until you say what your accounts hold"
            onPress={() => router.push('/balance')}
          />
        )}
        {summary.reserve > 0 && hasUnrecordedQuarter && (
          <ListRow
            icon={Landmark}
            tone="tax"
            title="Record tax you already paid"
            subtitle="Paid from another account? Recording it frees that reserve"
            onPress={() => router.dismissTo('/taxes')}
          />
        )}
        <ListRow
          icon={Download}
          title="Import another file"
          onPress={onChooseFile}
        />
      </RowGroup>
      {isConfirmingUndo && (
        <UndoImportSheet
          importId={importId}
          onUndone={onRestart}
          onClose={() => setIsConfirmingUndo(false)}
        />
      )}
    </Screen>
  );
}
