import type { PropsWithChildren } from 'react';

import {
  Button,
  Intro,
  type PressHandler,
  ProgressBar,
  Screen,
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
      <Intro title={question} message={reason} />
      {children}
    </Screen>
  );
}
