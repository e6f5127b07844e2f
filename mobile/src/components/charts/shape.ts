/** What a chart draws, as data, so that only one lazily loaded module imports Skia. */
export type Shape = { color: string; opacity?: number } & (
  | {
      kind: 'rect';
      x: number;
      y: number;
      width: number;
      height: number;
      radius?: number;
    }
  | { kind: 'circle'; x: number; y: number; radius: number }
  | {
      kind: 'line';
      points: readonly Point[];
      width: number;
      isDashed?: boolean;
    }
  | { kind: 'polygon'; points: readonly Point[] }
);

export interface Point {
  x: number;
  y: number;
}

export interface ShapeCanvasProps {
  shapes: readonly Shape[];
  width: number;
  height: number;
}
