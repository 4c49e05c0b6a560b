import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from '../../../components/Row';
import { spacing } from '../../../theme';
import { useLeadingWidth } from './useLeadingWidth';

interface Props extends RowProps {
  /** Takes the position of `leading`, but outside the row's button. */
  control?: ReactNode;
}

/** A Row whose title lines up with those of the other agenda rows. */
export function AgendaRowLayout({ leading, control, ...rowProps }: Props): ReactNode {
  const width = useLeadingWidth();
  return (
    <View>
      <Row
        {...rowProps}
        leading={<View style={[styles.leading, { width }]}>{leading}</View>}
        style={styles.row}
      />
      {control && <View style={[styles.leading, styles.control, { width }]}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingLeft: 0 },
  leading: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
  control: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
