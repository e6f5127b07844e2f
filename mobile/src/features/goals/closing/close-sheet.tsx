import {
  closePeriod,
  type CloseStatus,
  formatDate,
  type PayPeriod,
  planManualClose,
  recalculatePeriod,
} from '@ebbwise/core';
import { useMemo, useState } from 'react';

import {
  Button,
  RowGroup,
  Sheet,
  SwitchRow,
  Text,
  useMoney,
  ValueLine,
} from '../../../components';
import { useLedger, useToday } from '../../../store';
import { useWidthClass } from '../../../theme';
import { useCommit } from '../../saving';
import { AllocationList } from './allocation-list';

const CLOSE_ACTION = {
  rule: closePeriod,
  title: 'Close this period?',
  message:
    'Your goals get their share now. The period’s dates stay as they are.',
  buttonLabel: 'Close period',
  undoMessage: 'Period closed',
};

const RECALCULATE_ACTION = {
  rule: recalculatePeriod,
  title: 'Recalculate this period?',
  message: 'These amounts replace what your goals got from this period.',
  buttonLabel: 'Recalculate',
  undoMessage: 'Period recalculated',
};

interface CloseSheetProps {
  period: PayPeriod;
  status: CloseStatus;
  onClose: () => void;
}

export function CloseSheet({ period, status, onClose }: CloseSheetProps) {
  const commit = useCommit();
  const ledger = useLedger();
  const money = useMoney();
  const today = useToday();
  // With large text, totals in the footer would leave no room for the goals.
  const isStacked = useWidthClass() === 'stacked';
  const [ignoresBalanceLimit, setIgnoresBalanceLimit] = useState(false);
  const { allocations, total, resultingBalance } = useMemo(
    () => planManualClose(ledger, period, { today, ignoresBalanceLimit }),
    [ledger, period, today, ignoresBalanceLimit],
  );
  const { rule, title, message, buttonLabel, undoMessage } = status.isClosed
    ? RECALCULATE_ACTION
    : CLOSE_ACTION;
  const isBalanceLimited = status.plan.allocations.some(
    ({ limit }) => limit === 'balance',
  );
  const balanceDateNote =
    period.end < today
      ? `, on ${formatDate(period.end, today)} (or today, if lower)`
      : '';

  const confirmClose = () => {
    onClose();
    return commit(
      rule,
      { date: period.start, ignoresBalanceLimit },
      { undoMessage },
    );
  };

  const totals = (
    <>
      <ValueLine isTotal label="To goals" value={money.format(total)} />
      <ValueLine
        label={`Balance after this and unpaid bills${balanceDateNote}`}
        value={money.format(resultingBalance)}
        valueColor={resultingBalance < 0 ? 'danger' : 'text'}
        testID="resulting-balance"
      />
    </>
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          {!isStacked && totals}
          <Button label={buttonLabel} onPress={confirmClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
      <AllocationList allocations={allocations} isPreview />
      {isBalanceLimited && (
        <RowGroup>
          <SwitchRow
            title="Go past my balance"
            subtitle="Goals get more than your balance covers."
            isOn={ignoresBalanceLimit}
            onChange={setIgnoresBalanceLimit}
          />
        </RowGroup>
      )}
      {isStacked && totals}
    </Sheet>
  );
}
