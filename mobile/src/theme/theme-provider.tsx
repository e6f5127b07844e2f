import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';
import { getWidthClass, type WidthClass } from './width-class';

const ColorsContext = createContext(lightColors);
const WidthClassContext = createContext<WidthClass>('regular');

export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  const { width, fontScale } = useWindowDimensions();
  return (
    <ColorsContext value={colors}>
      <WidthClassContext value={getWidthClass(width, fontScale)}>
        {children}
      </WidthClassContext>
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return use(ColorsContext);
}

export function useWidthClass(): WidthClass {
  return use(WidthClassContext);
}
