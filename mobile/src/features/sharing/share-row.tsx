import Share from 'lucide-react-native/icons/share';

import { ListRow, type ListRowProps } from '../../components';
import { type FileBuilder, useFileShare } from './use-file-share';

/** A row that builds a file, shows its progress, and opens the share sheet. */
export function ShareRow({
  buildFile,
  subtitle,
  ...props
}: ListRowProps & { buildFile: FileBuilder }) {
  const { shareFile, progressLabel } = useFileShare(buildFile);
  return (
    <ListRow
      subtitle={progressLabel ?? subtitle}
      actionIcon={Share}
      aria-busy={progressLabel !== null}
      onPress={shareFile}
      {...props}
    />
  );
}
