import FileText from 'lucide-react-native/icons/file-text';

import { EmptyState, ProgressBar } from '../../components';

interface ProgressStateProps {
  title: string;
  fileName: string;
  fraction: number;
}

export function ProgressState({
  title,
  fileName,
  fraction,
}: ProgressStateProps) {
  return (
    <EmptyState icon={FileText} title={title} message={fileName}>
      <ProgressBar label={title} fraction={fraction} />
    </EmptyState>
  );
}
