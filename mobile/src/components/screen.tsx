import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, spacing, useColors } from '../theme';
import { ToastOutlet } from './overlays/toast';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface ScreenProps extends PropsWithChildren, Partial<ScreenHeaderProps> {
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False if the children scroll by themselves. They then set their own margins. */
  isScrollable?: boolean;
}

/** The frame of every screen: safe areas, header, scrolling and keyboard avoidance. */
export function Screen({
  title,
  kind,
  actions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  // SafeAreaView has no insets until it is attached, so a preloaded tab would jump.
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: useColors().background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'tab' ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, frameStyle]}>
      {/* Android draws edge to edge and does not resize, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        {title !== undefined && (
          <ScreenHeader title={title} kind={kind} actions={actions} />
        )}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            // The decimal pad on iOS has no key that closes it.
            keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <ToastOutlet />
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
  },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.margin,
    gap: spacing.gap,
  },
  footer: {
    paddingHorizontal: spacing.margin,
    paddingTop: 8,
    paddingBottom: 14,
    gap: 8,
  },
});
