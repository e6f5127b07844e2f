import { amountInputSchema } from '@ebbwise/core';
import { render, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { FormSheet } from './form-sheet';
import { AmountField } from './number-field';
import { useSchemaForm } from './use-schema-form';

const schema = z.object({ amount: amountInputSchema });

function AmountSheet(props) {
  const form = useSchemaForm(schema, { amount: '' });
  return (
    <FormSheet title="Rent" form={form} {...props}>
      <AmountField control={form.control} name="amount" label="Amount" isLead />
    </FormSheet>
  );
}

async function submitAmount(text, isSaved = true) {
  const handlers = {
    onSubmit: jest.fn().mockResolvedValue(isSaved),
    onClose: jest.fn(),
  };
  render(<AmountSheet {...handlers} />);
  await userEvent.type(screen.getByLabelText('Amount'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  return handlers;
}

test('submits the amount in cents', async () => {
  const { onSubmit } = await submitAmount('1200,5');

  expect(onSubmit).toHaveBeenCalledWith({ amount: 1200_50 });
});

test('shows how the amount was read once the field loses focus', async () => {
  await submitAmount('1200,5');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,200.50');
});

test('shows a validation error instead of submitting', async () => {
  const { onSubmit } = await submitAmount('0');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter an amount above 0',
  );
  expect(onSubmit).not.toHaveBeenCalled();
});

test('stays open when the save fails', async () => {
  const { onClose } = await submitAmount('50', false);

  expect(onClose).not.toHaveBeenCalled();
});
