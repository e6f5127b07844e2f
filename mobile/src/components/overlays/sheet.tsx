import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  MAX_OVERLAY_WIDTH,
  radius,
  spacing,
  useColors,
} from '../../theme';
import { IconButton } from '../button';
import { Text } from '../text';
import { SheetModal } from './sheet-modal';
import { ErrorToastOutlet } from './toast';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
}

/** A bottom sheet, open while it is mounted. To follow it with another, see SheetModal. */
export function Sheet({ title, footer, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // On a tablet, the screen's footer would show on both sides of a bottom sheet.
  const isCentered = useWindowDimensions().width > MAX_CONTENT_WIDTH;
  return (
    <SheetModal label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          { backgroundColor: colors.scrim, paddingTop: insets.top + 24 },
          isCentered && styles.centeredOverlay,
        ]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              borderColor: colors.border,
              paddingBottom: insets.bottom,
            },
            isCentered && styles.centeredSheet,
          ]}
        >
          <View style={styles.header}>
            <Text
              variant="figure"
              role="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          <ErrorToastOutlet />
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_OVERLAY_WIDTH,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.heroCard,
    borderTopRightRadius: radius.heroCard,
  },
  centeredOverlay: { justifyContent: 'center' },
  centeredSheet: {
    marginBottom: 24,
    paddingBottom: 0,
    borderWidth: 1,
    borderRadius: radius.heroCard,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.margin,
    paddingVertical: 14,
  },
  title: { flex: 1, minWidth: 0, fontSize: 20 },
  content: {
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.margin,
    gap: spacing.gap,
  },
});
