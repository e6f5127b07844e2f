import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type PropsWithChildren, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useWidthClass } from '../../theme';
import { Icon } from '../icon';
import { Text, type TextProps } from '../text';

export function FieldError({
  children,
  ...props
}: TextProps & { children?: string }) {
  // On a phone, the alert role announces nothing.
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return children ? (
    <Text role="alert" variant="captionStrong" color="danger" {...props}>
      {children}
    </Text>
  ) : null;
}

interface FieldRowProps extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** The layout of a field in a RowGroup: label, control, then its error or hint. The control grows to fill a row. */
export function FieldRow({ label, hint, error, children }: FieldRowProps) {
  const isStacked = useWidthClass() === 'stacked';
  return (
    <View>
      <View style={!isStacked && styles.row}>
        <Text
          color="muted"
          style={isStacked ? styles.stackedLabel : styles.label}
        >
          {label}
        </Text>
        {isStacked ? (
          <View style={styles.controlRow}>{children}</View>
        ) : (
          children
        )}
      </View>
      <FieldError style={styles.note}>{error}</FieldError>
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="muted" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

/** A value ends its row, or starts under its label. */
export function useValueAlignment() {
  return useWidthClass() === 'stacked' ? 'left' : 'right';
}

/** The value of a field that opens a picker. */
export function PickedValue({
  text,
  placeholder,
}: {
  text: string | undefined;
  placeholder: string;
}) {
  const textAlign = useValueAlignment();
  return (
    <View style={styles.pickedValue}>
      <Text
        variant={text ? 'bodyStrong' : 'body'}
        color={text ? 'text' : 'muted'}
        style={[styles.value, { textAlign }]}
      >
        {text ?? placeholder}
      </Text>
      <Icon source={ChevronRight} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  label: { flexShrink: 1, maxWidth: '60%', paddingVertical: 8 },
  stackedLabel: { paddingTop: 10 },
  controlRow: { flexDirection: 'row' },
  pickedValue: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  value: { flex: 1, paddingVertical: 8 },
  note: { marginTop: -6, paddingBottom: 12 },
});
