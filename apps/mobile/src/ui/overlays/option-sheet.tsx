import type { Option } from '../basics/option';
import { RadioRow } from '../lists/choice-rows';
import { Group } from '../lists/group';
import { Sheet, type SheetProps } from './sheet';

type Props<T extends string> = SheetProps & {
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange: (value: T) => void;
};

/** One choice from a list. Choosing calls `onClose` and then `onChange`, which may open another sheet. */
export function OptionSheet<T extends string>({ options, value, onChange, children, ...sheet }: Props<T>) {
  if (!sheet.open) return null;
  return (
    <Sheet {...sheet}>
      <Group role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            selected={option.value === value}
            onPress={() => {
              sheet.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Group>
      {children}
    </Sheet>
  );
}
