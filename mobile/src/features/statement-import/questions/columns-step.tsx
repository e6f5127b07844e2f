import {
  type AssignableField,
  isAssignmentComplete,
  type ReadOptions,
  type Statement,
} from '@ebbwise/core';
import { omitBy } from 'es-toolkit/object';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useMemo, useState } from 'react';

import {
  Button,
  Footnote,
  Intro,
  type Option,
  RowGroup,
  Screen,
  Section,
  SelectRow,
  toOptions,
} from '../../../components';
import { DatedRow } from '../dated-row';
import { readPreview } from './read-preview';

const PREVIEW_ROW_COUNT = 3;

const FIELD_OPTIONS = toOptions<AssignableField>({
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  debit: 'Money out',
  credit: 'Money in',
  type: 'Debit or credit',
});

const AUTOMATIC = { value: undefined, label: 'Automatic' };

const DATE_ORDER_OPTIONS: Option<ReadOptions['dateOrder']>[] = [
  AUTOMATIC,
  ...toOptions({ monthFirst: 'Month first', dayFirst: 'Day first' }),
];

const DIRECTION_OPTIONS: Option<ReadOptions['positiveDirection']>[] = [
  AUTOMATIC,
  ...toOptions({ in: 'Money in', out: 'Money out' }),
];

interface ColumnsStepProps {
  text: string;
  statement: Statement;
  initialOptions: ReadOptions;
  onDone: (options: ReadOptions) => void;
  onBack: () => void;
}

export function ColumnsStep({
  text,
  statement,
  initialOptions,
  onDone,
  onBack,
}: ColumnsStepProps) {
  const [options, setOptions] = useState({
    ...initialOptions,
    columns: statement.assignment,
  });
  const { columns } = options;
  const { rows, problems } = useMemo(
    () => readPreview(text, options),
    [text, options],
  );
  usePreventRemove(true, onBack);

  const columnOptions: Option<number | undefined>[] = [
    { value: undefined, label: 'None' },
    ...statement.columns.map(({ name }, index) => ({
      value: index,
      label: name,
    })),
  ];
  const assignColumn = (field: AssignableField, index: number | undefined) => {
    const others = omitBy(
      columns,
      (otherIndex, otherField) => otherField === field || otherIndex === index,
    );
    setOptions({
      ...options,
      columns: index === undefined ? others : { ...others, [field]: index },
    });
  };
  const isComplete = isAssignmentComplete(columns);

  return (
    <Screen
      title="Import a statement"
      footer={
        <Button
          label="Continue"
          disabled={!isComplete}
          onPress={() => onDone(options)}
        />
      }
    >
      <Intro
        title="Which column is which?"
        message="Choose the date, and either one amount or money out and money in. It’s remembered for files like this one."
      />
      <RowGroup>
        {FIELD_OPTIONS.map(({ value: field, label }) => (
          <SelectRow
            key={field}
            label={label}
            hint={statement.columns[columns[field] ?? -1]?.sample}
            options={columnOptions}
            value={columns[field]}
            onChange={(index) => assignColumn(field, index)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <SelectRow
          label="Date order"
          options={DATE_ORDER_OPTIONS}
          value={options.dateOrder}
          onChange={(dateOrder) => setOptions({ ...options, dateOrder })}
        />
        {columns.amount !== undefined && (
          <SelectRow
            label="Positive amounts"
            options={DIRECTION_OPTIONS}
            value={options.positiveDirection}
            onChange={(positiveDirection) =>
              setOptions({ ...options, positiveDirection })
            }
          />
        )}
      </RowGroup>
      <Section title="Preview">
        {rows.length > 0 ? (
          <RowGroup>
            {rows
              .slice(0, PREVIEW_ROW_COUNT)
              .map(({ description, date, amount }, index) => (
                <DatedRow
                  key={index}
                  description={description}
                  date={date}
                  amount={amount}
                />
              ))}
          </RowGroup>
        ) : (
          <Footnote>
            {isComplete && problems[0]
              ? `Line ${problems[0].line}: ${problems[0].message}.`
              : 'Rows show here once a date and an amount can be read.'}
          </Footnote>
        )}
      </Section>
    </Screen>
  );
}
