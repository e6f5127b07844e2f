import Waves from 'lucide-react-native/icons/waves-horizontal';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

/** The app's mark and name, for a hero card. */
export function Wordmark({ style }: Pick<ViewProps, 'style'>) {
  return (
    <View style={[styles.wordmark, style]}>
      <Icon source={Waves} color="heroLeftover" size={28} />
      <Text variant="figure" color="onHero">
        Ebbwise
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
