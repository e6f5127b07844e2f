import {
  RadioList,
  type RadioOption,
  Section,
} from '@ebbwise/mobile/src/components';

import { devOptions, relaunchWithOptions } from '../browser/options';
import type { SampleName } from '../samples/sample-names';

const LEDGER_OPTIONS: RadioOption<SampleName | null>[] = [
  {
    value: null,
    label: 'Your own',
    description: 'Kept apart from the samples',
  },
  { value: 'designer', label: 'Designer', description: 'Lumpy invoices' },
  { value: 'driver', label: 'Driver', description: 'Paid almost daily' },
  {
    value: 'employee',
    label: 'Employee',
    description: 'A salary and a side business',
  },
];

export function SampleSection() {
  return (
    <Section title="Ledger">
      <RadioList
        label="Ledger"
        options={LEDGER_OPTIONS}
        value={devOptions.sample}
        onChange={(sample) => relaunchWithOptions({ sample: sample ?? '' })}
      />
    </Section>
  );
}
