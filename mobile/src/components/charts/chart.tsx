import type { Cents } from '@ebbwise/core';
import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radius, useColors } from '../../theme';
import { Text } from '../text';
import { useMoney } from '../use-money';
import type { Shape } from './shape';
import { ShapeCanvas } from './shape-canvas';
import { useMeasuredWidth } from './use-measured-width';

const Y_AXIS_WIDTH = 42;
const X_LABEL_WIDTH = 48;
const VERTICAL_PADDING = 8;
const MIN_DOMAIN_MAX: Cents = 100_00;

const AXIS_TEXT_PROPS = {
  'aria-hidden': true,
  variant: 'small',
  color: 'muted',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

interface ChartColumn {
  /** Shown on touch and read by screen readers. */
  description: string;
  axisLabel?: string;
  onPress?: () => void;
}

export interface ChartScales {
  width: number;
  columnWidth: number;
  /** Returns the center of the column at `index`. */
  getX: (index: number) => number;
  getY: (amount: Cents) => number;
}

interface ChartProps {
  label: string;
  columns: readonly ChartColumn[];
  /** The amounts that the vertical axis must span, in addition to 0. */
  amounts: readonly Cents[];
  createShapes: (scales: ChartScales) => Shape[];
  height?: number;
}

/** The frame of a money chart: axes, grid lines, and a touch target for each column. */
export function Chart({
  label,
  columns,
  amounts,
  createShapes,
  height = 112,
}: ChartProps) {
  const colors = useColors();
  const money = useMoney();
  const { width, onLayout } = useMeasuredWidth();
  const [activeIndex, setActiveIndex] = useState(-1);
  const activeColumn = columns[activeIndex];

  const columnWidth = width / columns.length;
  const getX = (index: number) => (index + 0.5) * columnWidth;
  const getY = scaleLinear(
    [Math.min(0, ...amounts), Math.max(MIN_DOMAIN_MAX, ...amounts)],
    [height - VERTICAL_PADDING, VERTICAL_PADDING],
  );
  const ticks = getY.ticks(3);
  const gridLines = ticks.map((tick): Shape => ({
    kind: 'rect',
    x: 0,
    y: getY(tick),
    width,
    height: 1,
    color: colors.border,
  }));
  const shapes = [
    ...gridLines,
    ...createShapes({ width, columnWidth, getX, getY }),
  ];

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.plot, { height }]}
    >
      <ShapeCanvas shapes={shapes} width={width} height={height} />
      {ticks.map((tick) => (
        <Text
          key={tick}
          {...AXIS_TEXT_PROPS}
          style={[styles.yLabel, { top: getY(tick) - 7 }]}
        >
          {money.formatCompact(tick)}
        </Text>
      ))}
      {columns.map(
        ({ axisLabel }, index) =>
          axisLabel !== undefined && (
            <Text
              key={index}
              {...AXIS_TEXT_PROPS}
              align="center"
              style={[
                styles.xLabel,
                {
                  left: Math.min(
                    getX(index) - X_LABEL_WIDTH / 2,
                    width - X_LABEL_WIDTH + 12,
                  ),
                },
              ]}
            >
              {axisLabel}
            </Text>
          ),
      )}
      {columns.map(({ description, onPress }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={description}
          onHoverIn={() => setActiveIndex(index)}
          onHoverOut={() => setActiveIndex(-1)}
          onPressIn={() => setActiveIndex(index)}
          onLongPress={() => setActiveIndex(index)}
          onPress={() => {
            setActiveIndex(onPress ? -1 : index);
            onPress?.();
          }}
          style={styles.column}
        >
          {index === activeIndex && (
            <View
              style={[styles.cursor, { backgroundColor: colors.outline }]}
            />
          )}
        </Pressable>
      ))}
      {activeColumn && (
        <View aria-hidden style={styles.tooltipRow}>
          <Text
            variant="badge"
            color="onSolid"
            style={[styles.tooltip, { backgroundColor: colors.text }]}
          >
            {activeColumn.description}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', marginLeft: Y_AXIS_WIDTH, marginBottom: 20 },
  column: { flex: 1, alignItems: 'center' },
  cursor: { flex: 1, width: 1 },
  yLabel: { position: 'absolute', left: -Y_AXIS_WIDTH },
  xLabel: { position: 'absolute', bottom: -20, width: X_LABEL_WIDTH },
  tooltipRow: {
    position: 'absolute',
    bottom: '100%',
    left: -Y_AXIS_WIDTH,
    right: 0,
    alignItems: 'flex-end',
    pointerEvents: 'none',
  },
  tooltip: {
    marginBottom: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
