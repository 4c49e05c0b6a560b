import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { Card } from './Card';

/** A card with a hairline between its children. */
export function RowGroup({ children, ...viewProps }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
