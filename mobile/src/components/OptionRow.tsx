import type { ReactNode } from 'react';

import { CheckCircle } from './CheckCircle';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'role'> {
  isSelected: boolean;
  /** A checkbox instead of a radio button. */
  isMultiple?: boolean;
}

export function OptionRow({ isSelected, isMultiple, ...rowProps }: Props): ReactNode {
  const radioMark = isSelected && <Icon name="checkmark" size={22} tone="accent" />;
  return (
    <Row
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      trailing={isMultiple ? <CheckCircle isChecked={isSelected} /> : radioMark}
      {...rowProps}
    />
  );
}
