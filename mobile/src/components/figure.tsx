import type { Cents } from '@ebbwise/core';

import { typography } from '../theme';
import { Text, type TextProps } from './text';
import { useMoney } from './use-money';

/** Scales `fontSize` down so that `text` is no wider than `maxLength` characters. */
export function fitFontSize(
  text: string,
  fontSize: number,
  maxLength: number,
): number {
  return fontSize * Math.min(1, maxLength / text.length);
}

/** The main amount of a hero card, with smaller cents. */
export function LeadAmount({
  amount,
  ...props
}: TextProps & { amount: Cents }) {
  const text = useMoney().format(amount);
  const fontSize = fitFontSize(text, typography.lead.fontSize, 11);
  const isNegative = amount < 0;
  return (
    <Text
      variant="lead"
      color={isNegative ? 'onHeroDanger' : 'onHero'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize }}
      {...props}
    >
      {text.slice(0, -3)}
      <Text
        variant="lead"
        color={isNegative ? 'onHeroDanger' : 'onHeroMuted'}
        style={{ fontSize: fontSize * 0.54, letterSpacing: -0.3 }}
      >
        {text.slice(-3)}
      </Text>
    </Text>
  );
}

interface FigureProps extends TextProps {
  children: string;
  /** The number of characters that fit at full size. */
  maxLength?: number;
}

/** A heavy one-line figure that shrinks instead of wrapping. */
export function Figure({ children, maxLength = 9, ...props }: FigureProps) {
  const fontSize = fitFontSize(children, typography.figure.fontSize, maxLength);
  return (
    <Text
      variant="figure"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ fontSize }}
      {...props}
    >
      {children}
    </Text>
  );
}
