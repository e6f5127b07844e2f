import { StyleSheet } from 'react-native';

import {
  type ColorName,
  MIN_TOUCH_SIZE,
  radius,
  useColors,
  useWidthClass,
} from '../theme';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onSolid', background: 'action' },
  secondary: { foreground: 'action', background: 'actionTint' },
  plain: { foreground: 'action', background: null },
  danger: { foreground: 'danger', background: 'dangerTint' },
  onHero: { foreground: 'hero', background: 'onHero' },
} satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  style,
  ...props
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  const hasRoomForIcon = useWidthClass() !== 'stacked';
  return (
    <Touchable
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {icon && hasRoomForIcon && (
        <Icon source={icon} color={foreground} size={18} />
      )}
      <Text
        variant="heading"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A compact text action. Its touch area overlaps the space around it. */
export function LinkButton({
  label,
  style,
  ...props
}: TouchableProps & { label: string }) {
  return (
    <Touchable style={[styles.link, style]} {...props}>
      <Text variant="captionStrong" color="action">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconSource;
  variant?: 'outlined' | 'primary' | 'plain';
}

export function IconButton({
  label,
  icon,
  variant = 'outlined',
  style,
  ...props
}: IconButtonProps) {
  const colors = useColors();
  const variantStyles = {
    outlined: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: 1,
    },
    primary: { backgroundColor: colors.action },
    plain: null,
  };
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, variantStyles[variant], style]}
      {...props}
    >
      <Icon source={icon} color={variant === 'primary' ? 'onSolid' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, fontSize: 15 },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    marginVertical: -10,
    paddingVertical: 10,
    justifyContent: 'center',
  },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
