import { TextButton } from './Button';

interface Props {
  all: readonly string[];
  chosen: readonly string[];
  onChange(chosen: string[]): void;
  label?: string;
}

export function SelectAll({ all, chosen, onChange, label = 'Select all' }: Props) {
  return chosen.length === all.length ? (
    <TextButton label="Clear" onPress={() => onChange([])} />
  ) : (
    <TextButton label={label} onPress={() => onChange([...all])} />
  );
}
