import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWidthClass } from '../../theme';
import { Icon } from '../icon';
import { Text, type TextProps } from '../text';

export function FieldError({ children, ...props }: TextProps) {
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

/** The layout of a field in a RowGroup: label, control, then its error or hint. */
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
        <View style={[styles.control, !isStacked && styles.besideLabel]}>
          {children}
        </View>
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

/** The value of a field that opens a picker. */
export function PickedValue({
  text,
  placeholder,
}: {
  text: string | undefined;
  placeholder: string;
}) {
  return (
    <>
      <Text
        variant={text ? 'bodyStrong' : 'body'}
        color={text ? 'text' : 'muted'}
        align="right"
        style={styles.value}
      >
        {text ?? placeholder}
      </Text>
      <Icon source={ChevronRight} size={18} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { maxWidth: '60%', paddingVertical: 8 },
  stackedLabel: { paddingTop: 10 },
  besideLabel: { flex: 1 },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  value: { flexShrink: 1, marginRight: 4, paddingVertical: 8 },
  note: { marginTop: -6, paddingBottom: 12 },
});
