import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';

export function StepHeading({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <View style={styles.heading}>
      <Text variant="figure" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
