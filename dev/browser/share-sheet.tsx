import {
  Button,
  Card,
  Footnote,
  Sheet,
  Text,
} from '@ebbwise/mobile/src/components';
import { radius } from '@ebbwise/mobile/src/theme';
import Download from 'lucide-react-native/icons/download';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type ShareRequest, subscribeToShareRequests } from './files';

const PREVIEW_LENGTH = 2000;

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
export function ShareSheet() {
  const [request, setRequest] = useState<ShareRequest | null>(null);
  useEffect(() => subscribeToShareRequests(setRequest), []);

  if (!request) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet
        title="Share"
        onClose={request.close}
        footer={
          <Button
            label="Download"
            icon={Download}
            onPress={() => downloadFile(request)}
          />
        }
      >
        <Text variant="bodyStrong">{request.file.name}</Text>
        <FilePreview {...request} />
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  source: { fontFamily: 'monospace' },
});
