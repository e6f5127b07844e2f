import {
  formatAmountInput,
  formatDateRange,
  type ImportReview,
  type StatementProblem,
} from '@ebbwise/core';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Coins from 'lucide-react-native/icons/coins';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import FileText from 'lucide-react-native/icons/file-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import {
  formatCount,
  LinkButton,
  ListRow,
  type ListRowProps,
  PagedRows,
  RowGroup,
  Sheet,
  Text,
} from '../../../components';
import { useToday } from '../../../store';
import { DatedRow } from '../dated-row';

interface NoticeRowProps<Item> extends Pick<ListRowProps, 'icon' | 'tone'> {
  /** Completes "3 rows". */
  label: string;
  explanation: string;
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactElement;
}

/** Counts rows that will not be imported, and opens the list of them. */
function NoticeRow<Item>({
  label,
  explanation,
  items,
  renderRow,
  ...rowProps
}: NoticeRowProps<Item>) {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(items.length, 'row')} ${label}`;
  return (
    <>
      <ListRow title={title} onPress={() => setIsOpen(true)} {...rowProps} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text color="muted">{explanation}</Text>
          <PagedRows items={items} renderRow={renderRow} />
        </Sheet>
      )}
    </>
  );
}

function renderProblem(
  { line, message, excerpt }: StatementProblem,
  index: number,
) {
  return (
    <ListRow
      key={index}
      title={`Line ${line}: ${message}`}
      subtitle={excerpt}
    />
  );
}

interface FileCardProps {
  fileName: string;
  review: ImportReview;
  onEditColumns: () => void;
}

export function FileCard({ fileName, review, onEditColumns }: FileCardProps) {
  const today = useToday();
  const { statement, range, duplicates, foreignRows } = review;
  const { rows, problems, skipped, columns } = statement;
  const rowCount = formatCount(rows.length, 'row');

  return (
    <RowGroup>
      <ListRow
        icon={FileText}
        tone="action"
        title={fileName}
        subtitle={
          rows.length > foreignRows.length
            ? `${rowCount} · ${formatDateRange(range, today)}`
            : rowCount
        }
        accessory={
          columns.length > 0 && (
            <LinkButton label="Columns" onPress={onEditColumns} />
          )
        }
      />
      {problems.length > 0 && (
        <NoticeRow
          icon={TriangleAlert}
          tone="caution"
          label="couldn’t be read"
          explanation="Add them by hand, or correct the file and import it again. The other rows won’t be added twice."
          items={problems}
          renderRow={renderProblem}
        />
      )}
      {foreignRows.length > 0 && (
        <NoticeRow
          icon={Coins}
          tone="caution"
          label="in another currency"
          explanation="These are left out, because Ebbwise doesn’t convert currencies."
          items={foreignRows}
          renderRow={({ description, date, amount, currency }, index) => (
            <DatedRow
              key={index}
              description={description}
              date={date}
              amount={amount}
              value={`${formatAmountInput(amount)} ${currency ?? ''}`}
            />
          )}
        />
      )}
      {duplicates.length > 0 && (
        <NoticeRow
          icon={CopyCheck}
          tone="good"
          label="already in Ebbwise"
          explanation="These won’t be added again."
          items={duplicates}
          renderRow={({ id, note, date, amount }) => (
            <DatedRow key={id} description={note} date={date} amount={amount} />
          )}
        />
      )}
      {skipped.length > 0 && (
        <NoticeRow
          icon={CircleSlash}
          label="skipped"
          explanation="No money moved in these. A pending payment comes in with a later statement, once it has cleared."
          items={skipped}
          renderRow={renderProblem}
        />
      )}
    </RowGroup>
  );
}
