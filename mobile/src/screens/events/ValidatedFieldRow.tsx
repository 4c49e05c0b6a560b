import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { FieldRow } from '../../components/FieldRow';
import { spacing } from '../../theme';

interface Props extends PropsWithChildren {
  title: string;
  error: string | undefined;
}

export function ValidatedFieldRow({ title, error, children }: Props): ReactNode {
  return (
    <View>
      <FieldRow title={title}>{children}</FieldRow>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: spacing.row, paddingBottom: spacing.md },
});
