import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone, TONES, useColors, useWidthClass } from '../theme';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { type PressHandler, Touchable } from './touchable';

/** Keeps a nine-digit amount on one line at a width of 320, and the title larger than the message. */
const MAX_TITLE_FONT_SCALE = 1.8;

interface BannerProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  message?: string;
  /** Makes the whole banner a button. Do not combine it with other controls. */
  onPress?: PressHandler;
  /** A control beside the text. */
  trailing?: ReactNode;
  /** Controls under the text. */
  actions?: ReactNode;
  /** Draws a plain card, for an offer that must not compete with a warning. */
  isSubtle?: boolean;
  testID?: string;
}

export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  trailing,
  actions,
  isSubtle,
  testID,
}: BannerProps) {
  const { foreground, background } = TONES[tone];
  const colors = useColors();
  const style = [
    styles.banner,
    isSubtle
      ? {
          backgroundColor: colors.card,
          borderColor: colors.border,
          borderWidth: 1,
        }
      : { backgroundColor: colors[background] },
  ];
  const isStacked = useWidthClass() === 'stacked';
  const content = (
    <>
      {!isStacked && (
        <View style={styles.icon}>
          <Icon source={icon} color={foreground} size={22} />
        </View>
      )}
      <View style={styles.text}>
        <Text
          variant="heading"
          color={isSubtle ? 'text' : foreground}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {actions && <View style={styles.actions}>{actions}</View>}
        {isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
    </>
  );

  return onPress ? (
    <Touchable style={style} onPress={onPress} testID={testID}>
      {content}
      <Icon source={ChevronRight} color={foreground} size={18} />
    </Touchable>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.card,
    paddingHorizontal: 14,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  // Centered on the first two lines, however long the message is.
  icon: { alignSelf: 'stretch', maxHeight: 40, justifyContent: 'center' },
  text: { flex: 1 },
  title: { fontSize: 15 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 20, marginTop: 6 },
  stackedTrailing: { alignItems: 'flex-start' },
});
