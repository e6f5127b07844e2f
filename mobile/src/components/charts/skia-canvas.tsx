import {
  Canvas,
  Circle,
  DashPathEffect,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';

import type { Point, Shape, ShapeCanvasProps } from './shape';

function toSvgPath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

function SkiaShape({ shape }: { shape: Shape }) {
  const paint = { color: shape.color, opacity: shape.opacity ?? 1 };
  switch (shape.kind) {
    case 'rect':
      return (
        <RoundedRect
          x={shape.x}
          y={shape.y}
          width={shape.width}
          height={shape.height}
          r={shape.radius ?? 0}
          {...paint}
        />
      );
    case 'circle':
      return <Circle cx={shape.x} cy={shape.y} r={shape.radius} {...paint} />;
    case 'polygon':
      return <Path path={`${toSvgPath(shape.points)}Z`} {...paint} />;
    case 'line':
      return (
        <Path
          path={toSvgPath(shape.points)}
          style="stroke"
          strokeWidth={shape.width}
          strokeJoin="round"
          {...paint}
        >
          {shape.isDashed && <DashPathEffect intervals={[4, 4]} />}
        </Path>
      );
  }
}

export function SkiaCanvas({ shapes, width, height }: ShapeCanvasProps) {
  return (
    <Canvas style={{ width, height }}>
      {shapes.map((shape, index) => (
        <SkiaShape key={index} shape={shape} />
      ))}
    </Canvas>
  );
}
