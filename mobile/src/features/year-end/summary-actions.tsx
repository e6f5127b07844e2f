import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, LinkButton, LinkRow } from '../../components';
import { useSettings } from '../../store';
import { useFileShare } from '../sharing';
import { BusinessNameSheet } from './business-name-sheet';
import { useSummaryFiles } from './use-summary-files';

export function SummaryActions({ year }: { year: number }) {
  const { businessName } = useSettings();
  const { buildPdf, buildCsv } = useSummaryFiles(year);
  const pdf = useFileShare(buildPdf);
  const csv = useFileShare(buildCsv);
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <View>
      <Button
        label={pdf.progressLabel ?? 'Year-end summary'}
        variant="secondary"
        icon={Share}
        aria-busy={pdf.progressLabel !== null}
        onPress={pdf.shareFile}
      />
      <LinkRow>
        <LinkButton
          label={csv.progressLabel ?? 'Share as CSV'}
          onPress={csv.shareFile}
        />
        <LinkButton
          label={businessName ? 'Edit business name' : 'Add business name'}
          onPress={() => setIsEditingName(true)}
        />
      </LinkRow>
      {isEditingName && (
        <BusinessNameSheet onClose={() => setIsEditingName(false)} />
      )}
    </View>
  );
}
