import { getYear, IRS_PAYMENT_URL, type QuarterSummary } from '@ebbwise/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Linking, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Footnote,
  Section,
  Text,
  useErrorToast,
  useMoney,
} from '../../components';
import { useToday } from '../../store';

export function HowToPaySection({ summary }: { summary: QuarterSummary }) {
  const { taxYear, federalDue, stateDue } = summary;
  const money = useMoney();
  const currentYear = getYear(useToday());
  const showError = useErrorToast(
    'The page didn’t open. Go to irs.gov/payments in your browser.',
  );
  return (
    <Section title="How to pay">
      <Card>
        {stateDue > 0 && (
          <Text>
            Send the IRS{' '}
            <Text variant="bodyStrong">{money.format(federalDue)}</Text>. Pay
            the other {money.format(stateDue)} on your state’s tax site.
          </Text>
        )}
        <Text>
          On the IRS’s payment page, choose{' '}
          <Text variant="bodyStrong">Estimated tax</Text> and{' '}
          <Text variant="bodyStrong">tax year {taxYear}</Text>
          {taxYear < currentYear && `, even though it’s ${currentYear} now`}.
          Then come back and mark the quarter paid.
        </Text>
        <Button
          role="link"
          label="Pay at irs.gov"
          icon={ExternalLink}
          variant="secondary"
          style={styles.button}
          onPress={() => Linking.openURL(IRS_PAYMENT_URL).catch(showError)}
        />
      </Card>
      <Footnote>
        These are the US federal dates. Your state collects its own tax, and its
        dates can differ.
      </Footnote>
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 4 },
});
