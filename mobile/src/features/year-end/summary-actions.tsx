import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, LinkButton } from '../../components';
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
        onPress={pdf.share}
      />
      <View style={styles.links}>
        <LinkButton
          label={csv.progressLabel ?? 'Share as CSV'}
          onPress={csv.share}
          style={styles.link}
        />
        <LinkButton
          label={businessName ? 'Edit business name' : 'Add business name'}
          onPress={() => setIsEditingName(true)}
          style={styles.link}
        />
      </View>
      {isEditingName && (
        <BusinessNameSheet onClose={() => setIsEditingName(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 24,
  },
  link: { marginVertical: 0 },
});
