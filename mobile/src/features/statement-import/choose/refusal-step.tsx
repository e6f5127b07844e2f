import FileX from 'lucide-react-native/icons/file-x';

import {
  Button,
  EmptyState,
  type PressHandler,
  Screen,
} from '../../../components';

interface RefusalStepProps {
  message: string;
  onChooseFile: PressHandler;
}

export function RefusalStep({ message, onChooseFile }: RefusalStepProps) {
  return (
    <Screen title="Import a statement">
      <EmptyState
        icon={FileX}
        tone="danger"
        title="That file can’t be imported"
        message={message}
      >
        <Button label="Choose another file" onPress={onChooseFile} />
      </EmptyState>
    </Screen>
  );
}
