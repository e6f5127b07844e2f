import type InitializeCanvasKit from 'canvaskit-wasm';
import { once } from 'es-toolkit/function';

declare const CanvasKitInit: typeof InitializeCanvasKit;

/**
 * Loads CanvasKit, Skia's web runtime, from public/. It is a script tag because
 * importing it would pull Node's `fs` into this entry's phone bundle.
 */
export const loadSkia = once(async () => {
  await new Promise((onload, onerror) => {
    const script = document.createElement('script');
    document.head.append(
      Object.assign(script, { src: '/canvaskit.js', onload, onerror }),
    );
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
});
