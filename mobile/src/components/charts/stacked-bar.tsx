import { sumBy } from 'es-toolkit/math';
import { View } from 'react-native';

import { type ColorName, type Colors, useColors } from '../../theme';
import type { Shape } from './shape';
import { ShapeCanvas } from './shape-canvas';
import { useMeasuredWidth } from './use-measured-width';

const HEIGHT = 12;
const GAP = 3;
const MIN_SEGMENT_WIDTH = 4;

interface Segment {
  amount: number;
  color: ColorName;
}

function layOutSegments(
  segments: readonly Segment[],
  width: number,
  colors: Colors,
): Shape[] {
  const total = sumBy(segments, ({ amount }) => amount);
  const scalableWidth =
    width + GAP - segments.length * (GAP + MIN_SEGMENT_WIDTH);
  const getWidth = ({ amount }: Segment) =>
    MIN_SEGMENT_WIDTH + (scalableWidth * amount) / total;
  return segments.map((segment, index) => ({
    kind: 'rect',
    x: sumBy(segments.slice(0, index), (previous) => getWidth(previous) + GAP),
    y: 0,
    width: getWidth(segment),
    height: HEIGHT,
    radius: 4,
    color: colors[segment.color],
  }));
}

interface StackedBarProps {
  /** The text alternative. */
  label: string;
  /** Segments without a positive amount are left out. */
  segments: readonly Segment[];
  emptyColor: ColorName;
}

export function StackedBar({ label, segments, emptyColor }: StackedBarProps) {
  const colors = useColors();
  const { width, onLayout } = useMeasuredWidth();
  const filled = segments.filter(({ amount }) => amount > 0);
  const drawn = filled.length > 0 ? filled : [{ amount: 1, color: emptyColor }];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={onLayout}
      style={{ height: HEIGHT }}
    >
      <ShapeCanvas
        shapes={layOutSegments(drawn, width, colors)}
        width={width}
        height={HEIGHT}
      />
    </View>
  );
}
