import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Sheet } from './sheet';
import { SheetModal, SheetVisibilityContext } from './sheet-modal';

const sheet = <Sheet title="Rent" onClose={jest.fn()} />;

test('a sheet inside a SheetModal presents no second modal', () => {
  render(
    <SheetModal label="Rent" onClose={jest.fn()}>
      {sheet}
    </SheetModal>,
  );

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('Android’s back button closes a sheet', () => {
  const onClose = jest.fn();
  render(<Sheet title="Rent" onClose={onClose} />);

  screen.UNSAFE_getByType(Modal).props.onRequestClose();

  expect(onClose).toHaveBeenCalled();
});

test('a transparent sheet stays mounted', () => {
  render(
    <SheetVisibilityContext value={{ isPresented: true, isTransparent: true }}>
      {sheet}
    </SheetVisibilityContext>,
  );

  expect(screen.getByText('Rent')).not.toBeVisible();
});
