import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card, FieldError, Text, TextInput, useField } from '../../components';

const LABEL = 'Recovery key';

export function RecoveryKeyField({
  control,
}: {
  control: Control<{ recoveryKey: string }, unknown, unknown>;
}) {
  const { value, error, setValue, registerInput } = useField<
    { recoveryKey: string },
    string
  >({
    control,
    name: 'recoveryKey',
    label: LABEL,
  });
  return (
    <Card style={styles.card}>
      <Text variant="captionStrong">{LABEL}</Text>
      <TextInput
        ref={registerInput}
        aria-label={LABEL}
        variant={value ? 'bodyStrong' : 'body'}
        placeholder="Type or paste it here"
        value={value}
        onChangeText={setValue}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
      <FieldError>{error}</FieldError>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  input: { minHeight: 66, textAlignVertical: 'top' },
});
