import { useState } from 'react';

import { useServices } from '../../store';
import { ChooseFileStep } from './choose/choose-file-step';
import { pickStatement, type StatementFile } from './choose/pick-statement';
import { RefusalStep } from './choose/refusal-step';
import { ReadStep } from './read-step';
import { DoneStep, type ImportOutcome } from './summary/done-step';

type ImportState =
  | { step: 'choosing' }
  | { step: 'refused'; errorMessage: string }
  | { step: 'reading'; file: StatementFile }
  | { step: 'done'; outcome: ImportOutcome };

export function ImportScreen() {
  const { files } = useServices();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  // Keys ReadStep, so that a new file does not inherit the last one's answers.
  const [fileCount, setFileCount] = useState(0);

  const restartImport = () => setState({ step: 'choosing' });
  const chooseFile = async () => {
    const result = await pickStatement(files);
    if (!result) return;
    setFileCount((count) => count + 1);
    setState(
      'file' in result
        ? { step: 'reading', ...result }
        : { step: 'refused', ...result },
    );
  };

  switch (state.step) {
    case 'choosing':
      return <ChooseFileStep onChooseFile={chooseFile} />;
    case 'refused':
      return (
        <RefusalStep message={state.errorMessage} onChooseFile={chooseFile} />
      );
    case 'reading':
      return (
        <ReadStep
          key={fileCount}
          file={state.file}
          onSaved={(outcome) => setState({ step: 'done', outcome })}
          onChooseFile={chooseFile}
          onRestart={restartImport}
        />
      );
    case 'done':
      return (
        <DoneStep
          outcome={state.outcome}
          onChooseFile={chooseFile}
          onRestart={restartImport}
        />
      );
  }
}
