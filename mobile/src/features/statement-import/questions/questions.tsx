import {
  formatFullDate,
  type ReadOptions,
  type StatementRow,
} from '@ebbwise/core';
import { uniq, uniqBy } from 'es-toolkit/array';

import { formatCount, Text } from '../../../components';
import { useSettings } from '../../../store';
import { DatedRow } from '../dated-row';
import { QuestionScreen } from './question-screen';
import { readPreview } from './read-preview';

const EXAMPLE_COUNT = 3;

const READING_QUESTIONS = {
  dateOrder: {
    title: 'Which dates are right?',
    message: 'The dates in this file can be read two ways.',
    labels: { monthFirst: 'Month first', dayFirst: 'Day first' },
  },
  positiveDirection: {
    title: 'Which way did the money go?',
    message:
      'Some cards list purchases as positive amounts. Choose the version that looks right.',
    labels: { in: 'Positive is money in', out: 'Positive is money out' },
  },
};

interface ReadingQuestionProps {
  question: keyof typeof READING_QUESTIONS;
  text: string;
  options: ReadOptions;
  remembered: ReadOptions;
  onAnswer: (options: ReadOptions) => void;
}

/** Shows the same rows under each possible answer. */
export function ReadingQuestion({
  question,
  text,
  options,
  remembered,
  onAnswer,
}: ReadingQuestionProps) {
  const { labels, ...heading } = READING_QUESTIONS[question];
  const addAnswer = (value: string): ReadOptions => ({
    ...options,
    [question]: value,
  });
  const renderExamples = (value: string) =>
    uniqBy(readPreview(text, addAnswer(value)).rows, (row) =>
      question === 'dateOrder' ? row.date : row.description,
    )
      .slice(0, EXAMPLE_COUNT)
      .map(({ line, description, date, amount }) => (
        <DatedRow
          key={line}
          description={description}
          date={date}
          amount={amount}
          subtitle={
            question === 'dateOrder'
              ? formatFullDate(date)
              : describeDirection(amount)
          }
        />
      ));

  return (
    <QuestionScreen<string>
      {...heading}
      answers={Object.entries(labels).map(([value, label]) => ({
        value,
        label,
        preview: renderExamples(value),
      }))}
      initialValue={remembered[question]}
      onAnswer={(value) => onAnswer(addAnswer(value))}
    />
  );
}

function describeDirection(amount: number): string {
  return amount > 0 ? 'You received' : 'You paid';
}

interface CurrencyQuestionProps {
  rows: readonly StatementRow[];
  onAnswer: (includesRows: boolean) => void;
}

export function CurrencyQuestion({ rows, onAnswer }: CurrencyQuestionProps) {
  const { currency } = useSettings();
  const codes = uniq(rows.map((row) => row.currency)).join(' or ');
  return (
    <QuestionScreen
      title={`${formatCount(rows.length, 'row is', 'rows are')} in ${codes}`}
      message={`You track your money in ${currency}, and Ebbwise doesn’t convert currencies.`}
      answers={[
        {
          value: false,
          label: 'Leave them out',
          preview: (
            <Text color="muted">
              You can add what they came to in {currency} yourself.
            </Text>
          ),
        },
        {
          value: true,
          label: 'Use the numbers as they are',
          preview: (
            <Text color="muted">
              100 {codes} counts as 100 {currency}.
            </Text>
          ),
        },
      ]}
      initialValue={false}
      onAnswer={onAnswer}
    />
  );
}
