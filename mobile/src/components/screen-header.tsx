import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, useWidthClass } from '../theme';
import { IconButton } from './button';
import { Text } from './text';

/** A screen opened by a link has no history, and returns to the first tab. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title, `detail` a back button, and `form` a close button. */
  kind?: 'tab' | 'detail' | 'form';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  kind = 'detail',
  actions,
}: ScreenHeaderProps) {
  const isTab = kind === 'tab';
  const tabVariant = useWidthClass() === 'regular' ? 'title' : 'figure';
  return (
    <View style={styles.header}>
      {kind === 'detail' && (
        <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />
      )}
      {kind === 'form' && (
        <IconButton label="Close" icon={X} onPress={goBack} />
      )}
      <Text
        role="heading"
        variant={isTab ? tabVariant : 'heading'}
        align={isTab ? undefined : 'center'}
        numberOfLines={isTab ? 1 : 2}
        adjustsFontSizeToFit={isTab}
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1, minWidth: 0 },
  actions: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
});
