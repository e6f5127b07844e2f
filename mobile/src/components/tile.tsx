import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { type PressHandler, Touchable } from './touchable';

const MIN_WIDTH = 150;

export function TileRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

interface TileProps extends PropsWithChildren {
  title: string;
  /** Makes everything above `footer` a button. */
  onPress?: PressHandler;
  footer?: ReactNode;
  testID: string;
}

/** A half-width card. Tiles stack on narrow screens and with large text. */
export function Tile({ title, onPress, footer, testID, children }: TileProps) {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <View style={styles.header}>
        <Text variant="caption" color="muted" style={styles.title}>
          {title}
        </Text>
        {onPress && <Icon source={ChevronRight} size={16} />}
      </View>
      {children}
    </>
  );

  return (
    <Card
      testID={testID}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  tile: { flexGrow: 1, flexShrink: 1, gap: 3 },
  content: { gap: 3 },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 'auto',
    // Keeps the longest pill on one line in a 360-point window.
    marginRight: -10,
    paddingTop: 4,
  },
});
