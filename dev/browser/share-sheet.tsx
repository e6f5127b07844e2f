import {
  Button,
  Card,
  Footnote,
  Sheet,
  Text,
} from '@ebbwise/mobile/src/components';
import type { SharedFile } from '@ebbwise/mobile/src/ports';
import { radius } from '@ebbwise/mobile/src/theme';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet } from 'react-native';

import { presentSystemSheet } from './system-sheet';

const PREVIEW_LENGTH = 2000;

interface ShareRequest {
  file: SharedFile;
  /** An object URL, valid while the sheet is open. */
  url: string;
}

function downloadFile({ file, url }: ShareRequest): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = file.name;
  link.click();
}

function FilePreview({ file, url }: ShareRequest) {
  if (typeof file.content === 'string') {
    return (
      <Card>
        <Text variant="small" numberOfLines={20} style={styles.source}>
          {file.content.slice(0, PREVIEW_LENGTH)}
        </Text>
      </Card>
    );
  }
  return (
    <object
      aria-label="Preview"
      type={file.mimeType}
      data={`${url}#toolbar=0&view=FitH`}
      style={{ height: '58vh', borderRadius: radius.control }}
    >
      <Footnote>
        This browser can’t show the file. Download it instead.
      </Footnote>
    </object>
  );
}

/** Shows the file that a phone would pass to its share sheet, and downloads it. */
export async function shareFile(file: SharedFile): Promise<void> {
  const url = URL.createObjectURL(
    new Blob([file.content.slice()], { type: file.mimeType }),
  );
  await presentSystemSheet((close) => (
    <Sheet
      title="Share"
      onClose={close}
      footer={
        <Button
          label="Download"
          icon={Download}
          onPress={() => downloadFile({ file, url })}
        />
      }
    >
      <Text variant="bodyStrong">{file.name}</Text>
      <FilePreview file={file} url={url} />
    </Sheet>
  ));
  URL.revokeObjectURL(url);
}

const styles = StyleSheet.create({
  source: { fontFamily: 'monospace' },
});
