import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ProgressCard, Screen } from '../../components';
import { useSettings } from '../../store';
import { RestoreActions, type RestoreActionsProps } from './restore-actions';
import { RestoreReview } from './restore-review';
import { useRestore } from './use-restore';
import { useRestorePreview } from './use-restore-preview';

const TITLE = 'Restore';

export function RestoreScreen() {
  const isOnboarded = useSettings().firstUseDate !== null;
  const { state, chooseFile, restore } = useRestore(() => {
    // From onboarding, the root layout's guard navigates instead.
    if (isOnboarded) router.dismissTo('/');
  });

  switch (state.step) {
    case 'choosing':
      return (
        <Screen title={TITLE}>
          {state.errorMessage === undefined ? (
            <EmptyState
              icon={ArchiveRestore}
              title="Restore from an export"
              message="Choose a file made by “Export all data”. You’ll see what it holds before anything changes."
            >
              <Button label="Choose a file" onPress={chooseFile} />
            </EmptyState>
          ) : (
            <View role="alert" style={styles.fill}>
              <EmptyState
                icon={FileX}
                tone="danger"
                title="Nothing was changed"
                message={state.errorMessage}
              >
                <Button label="Choose another file" onPress={chooseFile} />
              </EmptyState>
            </View>
          )}
        </Screen>
      );
    case 'reading':
      return (
        <Screen title={TITLE}>
          <ProgressCard label="Checking the file" fraction={state.progress} />
        </Screen>
      );
    case 'reviewing':
      return (
        <ReviewStep
          dataExport={state.dataExport}
          hasCurrentData={isOnboarded}
          onRestore={() => restore(state.dataExport)}
          onChooseFile={chooseFile}
        />
      );
    case 'restoring':
      return (
        <Screen title={TITLE}>
          <ProgressCard label="Restoring your data" />
        </Screen>
      );
  }
}

function ReviewStep(props: RestoreActionsProps) {
  const { dataExport, hasCurrentData } = props;
  const preview = useRestorePreview(dataExport);
  return (
    <Screen title={TITLE} footer={preview && <RestoreActions {...props} />}>
      {preview ? (
        <RestoreReview
          exportedOn={dataExport.exportedOn}
          preview={preview}
          hasCurrentData={hasCurrentData}
        />
      ) : (
        <ProgressCard label="Comparing it with your data" />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
