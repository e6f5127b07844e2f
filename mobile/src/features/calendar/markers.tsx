import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { type ColorName, useColors } from '../../theme';

interface MarkerProps {
  color?: ColorName;
}

export function PayMarker({ color = 'good' }: MarkerProps) {
  return (
    <View testID="pay-marker">
      <Icon source={ArrowUp} color={color} size={11} strokeWidth={4} />
    </View>
  );
}

export function BillMarker({ color = 'action' }: MarkerProps) {
  return (
    <View
      testID="bill-marker"
      style={[styles.dash, { backgroundColor: useColors()[color] }]}
    />
  );
}

const styles = StyleSheet.create({
  dash: { width: 10, height: 4, borderRadius: 2 },
});
