import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  CheckMark,
  Intro,
  Screen,
  Text,
  Touchable,
} from '../../../components';
import { spacing, useColors } from '../../../theme';

interface Answer<Value> {
  value: Value;
  label: string;
  /** Shows what choosing this answer means. */
  preview: ReactNode;
}

interface QuestionScreenProps<Value> {
  title: string;
  message: string;
  answers: Answer<Value>[];
  initialValue?: Value;
  onAnswer: (value: Value) => void;
}

export function QuestionScreen<Value>({
  title,
  message,
  answers,
  initialValue,
  onAnswer,
}: QuestionScreenProps<Value>) {
  const colors = useColors();
  const [selected, setSelected] = useState(initialValue);
  return (
    <Screen
      title="Import a statement"
      footer={
        <Button
          label="Continue"
          disabled={selected === undefined}
          onPress={() => selected !== undefined && onAnswer(selected)}
        />
      }
    >
      <Intro title={title} message={message} />
      <View role="radiogroup" aria-label={title} style={styles.answers}>
        {answers.map(({ value, label, preview }) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={value === selected}
            onPress={() => setSelected(value)}
          >
            <Card style={value === selected && { borderColor: colors.action }}>
              <View style={styles.header}>
                <Text variant="heading" style={styles.label}>
                  {label}
                </Text>
                <CheckMark isChecked={value === selected} />
              </View>
              <View>{preview}</View>
            </Card>
          </Touchable>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: { gap: spacing.gap },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  label: { flex: 1 },
});
