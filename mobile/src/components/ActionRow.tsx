import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '../theme';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'trailing'> {
  isPending: boolean;
}

/** A row whose action waits for the server. It shows a spinner and ignores taps meanwhile. */
export function ActionRow({ isPending, ...rowProps }: Props): ReactNode {
  const { secondary } = usePalette();
  return (
    <Row
      {...rowProps}
      aria-busy={isPending}
      disabled={isPending}
      trailing={isPending && <ActivityIndicator aria-hidden color={secondary} />}
    />
  );
}
