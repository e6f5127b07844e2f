import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return {
    width,
    onLayout: (event: LayoutChangeEvent) =>
      setWidth(event.nativeEvent.layout.width),
  };
}
