import { RowGroup } from './card';
import type { IconSource } from './icon';
import { ListRow } from './list-row';
import type { Option } from './options';

export interface RadioOption<Value> extends Option<Value> {
  description?: string;
  icon?: IconSource;
}

interface RadioListProps<Value> {
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={option.label}
            role="radio"
            isChecked={isSelected}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            tone={isSelected ? 'action' : 'neutral'}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </RowGroup>
  );
}
