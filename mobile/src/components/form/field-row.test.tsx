import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldRow } from './field-row';

test('announces an error to a screen reader when it appears', () => {
  const { rerender } = render(<FieldRow label="Amount" />);

  rerender(<FieldRow label="Amount" error="Enter an amount above 0" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    ['Enter an amount above 0'],
  ]);
});
