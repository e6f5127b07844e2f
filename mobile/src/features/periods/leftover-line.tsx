import type { Cents } from '@ebbwise/core';
import type { ReactNode } from 'react';

import { Swatch, useMoney, ValueLine } from '../../components';
import { type ColorName, useColors } from '../../theme';

interface LeftoverLineProps {
  label: string;
  /** Follows the label. */
  note?: ReactNode;
  amount: Cents;
  /** Omitted for income, which is the whole bar and gets an outlined swatch. */
  segmentColor?: ColorName;
  testID: string;
}

/** One term of the leftover formula, on the hero card. */
export function LeftoverLine({
  label,
  note,
  amount,
  segmentColor,
  testID,
}: LeftoverLineProps) {
  const colors = useColors();
  const money = useMoney();
  const swatchStyle = segmentColor
    ? { backgroundColor: colors[segmentColor] }
    : { borderWidth: 1, borderColor: colors.onHero };
  return (
    <ValueLine
      leading={<Swatch style={swatchStyle} />}
      label={
        <>
          {label}
          {note}
        </>
      }
      labelColor="onHero"
      value={money.format(amount)}
      valueColor="onHero"
      testID={testID}
    />
  );
}
