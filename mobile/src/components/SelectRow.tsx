import { useState, type ReactNode } from 'react';

import { OptionRow } from './OptionRow';
import { Row, type RowProps } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

interface Option<Value> extends Pick<RowProps, 'subtitle' | 'icon' | 'leading'> {
  value: Value;
  label: string;
}

interface Props<Value> extends Pick<RowProps, 'subtitle' | 'icon' | 'leading'> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all options. */
export function SelectRow<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...rowProps
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Row
        {...rowProps}
        aria-label={`${rowProps.title}, ${selectedLabel}`}
        value={selectedLabel}
        accessory="selector"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={rowProps.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup role="radiogroup">
          {options.map(({ value: optionValue, label, ...optionProps }) => (
            <OptionRow
              key={String(optionValue)}
              {...optionProps}
              title={label}
              isSelected={optionValue === value}
              onPress={() => selectValue(optionValue)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
