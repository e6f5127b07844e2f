import { useIsFocused } from 'expo-router';
import {
  type ComponentType,
  createContext,
  type PropsWithChildren,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useLatch } from '../use-latch';
import type { ShapeCanvasProps } from './shape';

interface SkiaModule {
  SkiaCanvas: ComponentType<ShapeCanvasProps>;
}

const SkiaContext = createContext<SkiaModule | null>(null);

/** Imports Skia after the first render, so that figures never wait for it. */
export function SkiaProvider({
  loadSkia,
  children,
}: PropsWithChildren<{ loadSkia: () => Promise<void> }>) {
  const [skiaModule, setSkiaModule] = useState<SkiaModule | null>(null);
  useEffect(() => {
    loadSkia()
      .then(() => import('./skia-canvas'))
      .then(setSkiaModule)
      .catch((error: unknown) => console.warn('Failed to load Skia', error));
  }, [loadSkia]);
  return <SkiaContext value={skiaModule}>{children}</SkiaContext>;
}

/** Draws `shapes` over its parent, once Skia has loaded. */
export function ShapeCanvas(props: ShapeCanvasProps) {
  const skiaModule = use(SkiaContext);
  // A canvas allocates a GPU surface, so a hidden screen does not create one.
  const hasCanvas = useLatch(useIsFocused() && skiaModule !== null);
  return (
    <View aria-hidden style={styles.canvas}>
      {skiaModule && hasCanvas && props.width > 0 && (
        <skiaModule.SkiaCanvas {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
