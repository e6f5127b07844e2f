import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

/** A press handler. It may be async, and then handles its own errors. */
export type PressHandler = () => unknown;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress?: PressHandler;
}

/** A Pressable with the app's pressed and disabled feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
