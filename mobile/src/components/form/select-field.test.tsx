import { Picker } from '@react-native-picker/picker';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { z } from 'zod';

import { Button } from '../button';
import { SelectField, SelectRow } from './select-field';
import { useSchemaForm } from './use-schema-form';

const OPTIONS = [
  { value: null, label: 'No' },
  { value: 15, label: 'The 15th' },
];

test('on iOS, a press opens the wheel, which reports the value in its own type', () => {
  const onChange = jest.fn();
  render(
    <SelectRow
      label="Pay day"
      options={OPTIONS}
      value={null}
      onChange={onChange}
    />,
  );

  fireEvent.press(screen.getByText('Pay day'));
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '1');

  expect(onChange).toHaveBeenCalledWith(15);
});

function PayDayForm() {
  const { control, handleSubmit } = useSchemaForm(
    z.object({ payDay: z.number() }),
    { payDay: null },
  );
  return (
    <>
      <SelectField
        control={control}
        name="payDay"
        label="Pay day"
        options={OPTIONS}
      />
      <Button label="Save" onPress={handleSubmit(jest.fn())} />
    </>
  );
}

test('on iOS, submitting without a required choice opens its wheel', async () => {
  render(<PayDayForm />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});
