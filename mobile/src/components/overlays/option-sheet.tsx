import type { Option } from '../options';
import { RadioList } from '../radio-list';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  const selectOption = (selected: Value) => {
    onClose();
    onSelect(selected);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <RadioList
        label={title}
        options={options}
        value={value}
        onChange={selectOption}
      />
    </Sheet>
  );
}
