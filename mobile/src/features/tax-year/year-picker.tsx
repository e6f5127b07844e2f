import { listTaxYears } from '@ebbwise/core';
import { useState } from 'react';

import { Chip, OptionSheet } from '../../components';
import { useLedger, useToday } from '../../store';

interface YearPickerProps {
  year: number;
  onChange: (year: number) => void;
}

export function YearPicker({ year, onChange }: YearPickerProps) {
  const ledger = useLedger();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={String(year)}
        aria-label={`Tax year: ${year}`}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Tax year"
          options={listTaxYears(ledger, today).map((value) => ({
            value,
            label: String(value),
          }))}
          value={year}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
