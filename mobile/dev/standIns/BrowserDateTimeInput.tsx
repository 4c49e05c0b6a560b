import { format } from 'date-fns/format';
import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';

import type { DateTimeInputProps } from '../../src/components/DateTimeField';

/** Lays a transparent browser input over `children`. */
export function BrowserDateTimeInput({
  label,
  mode,
  value,
  onChange,
  children,
}: DateTimeInputProps): ReactNode {
  const parts = { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };

  function handleInput(text: string): void {
    const entered = { ...parts, [mode]: text };
    if (text !== '') onChange(new Date(`${entered.date}T${entered.time}`));
  }

  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={parts[mode]}
        onChange={(event) => handleInput(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
};
