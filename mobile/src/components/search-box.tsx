import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, useColors, useWidthClass } from '../theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { TextInput } from './text-input';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps) {
  const hasRoomForLabel = useWidthClass() === 'regular';
  return (
    <View style={[styles.box, { backgroundColor: useColors().surfaceInset }]}>
      <Icon source={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasRoomForLabel ? label : 'Search'}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 12,
    borderRadius: 12,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
