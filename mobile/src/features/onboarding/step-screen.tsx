import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  type PressHandler,
  ProgressBar,
  Screen,
  Text,
} from '../../components';

const STEP_COUNT = 3;

interface StepScreenProps extends PropsWithChildren {
  stepNumber: number;
  question: string;
  reason: string;
  onContinue: PressHandler;
}

export function StepScreen({
  stepNumber,
  question,
  reason,
  onContinue,
  children,
}: StepScreenProps) {
  return (
    <Screen
      title={`Step ${stepNumber} of ${STEP_COUNT}`}
      footer={
        <Button
          label={stepNumber === STEP_COUNT ? 'Finish' : 'Continue'}
          onPress={onContinue}
        />
      }
    >
      <ProgressBar label="Setup progress" fraction={stepNumber / STEP_COUNT} />
      <View style={styles.intro}>
        <Text variant="title" role="heading" aria-level={2}>
          {question}
        </Text>
        <Text color="muted">{reason}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, marginTop: 10, marginBottom: 4 },
});
