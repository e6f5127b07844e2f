import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { TextField } from './text-field';

function NoteField() {
  const { control } = useForm({ defaultValues: { note: '' } });
  return <TextField control={control} name="note" label="Note" />;
}

test('replaces pasted line breaks with a space', () => {
  render(<NoteField />);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Logo\r\nproject');

  expect(screen.getByLabelText('Note')).toHaveProp('value', 'Logo project');
});
