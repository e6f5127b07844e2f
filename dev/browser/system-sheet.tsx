import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

let setHostedSheet: ((sheet: ReactNode) => void) | undefined;

/** Shows a sheet in place of one that the system would present, and resolves when it closes. */
export async function presentSystemSheet(
  renderSheet: (close: () => void) => ReactNode,
): Promise<void> {
  await new Promise<void>((close) => setHostedSheet?.(renderSheet(close)));
  setHostedSheet?.(null);
}

export function SystemSheetHost() {
  const [sheet, setSheet] = useState<ReactNode>(null);
  useEffect(() => {
    setHostedSheet = setSheet;
  }, []);

  if (!sheet) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>{sheet}</SafeAreaProvider>
  );
}
