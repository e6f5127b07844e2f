import { useState } from 'react';

import { ChooseFileStep, type StatementFile } from './choose/choose-file-step';
import { ReadStep } from './read-step';
import { DoneStep, type ImportOutcome } from './summary/done-step';

export function ImportScreen() {
  const [file, setFile] = useState<StatementFile | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);
  const restartImport = () => {
    setFile(null);
    setOutcome(null);
  };

  if (outcome) return <DoneStep outcome={outcome} onRestart={restartImport} />;
  if (!file) return <ChooseFileStep onChoose={setFile} />;
  return (
    <ReadStep file={file} onSaved={setOutcome} onRestart={restartImport} />
  );
}
