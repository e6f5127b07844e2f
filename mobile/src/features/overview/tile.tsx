import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '../../components';

const MIN_WIDTH = 150;

interface TileProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
  testID: string;
}

/** A half-width card. Tiles stack on narrow screens and with large text. */
export function Tile({ title, footer, testID, children }: TileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      testID={testID}
      style={[styles.tile, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Text variant="caption" color="muted">
        {title}
      </Text>
      {children}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, gap: 3 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: 'auto',
    paddingTop: 4,
  },
});
