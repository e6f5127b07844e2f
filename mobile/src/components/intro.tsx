import { StyleSheet, View } from 'react-native';

import { Text } from './text';

/** The question that a step of a flow asks, and why. */
export function Intro({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.intro}>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, marginTop: 8, marginBottom: 4 },
});
