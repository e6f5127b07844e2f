import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

const ColorsContext = createContext(lightColors);

export function ThemeProvider({ children }: PropsWithChildren) {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

export function useColors(): Colors {
  return use(ColorsContext);
}
