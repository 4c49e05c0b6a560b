import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
}

/** Removes an optional value. It is the last control of a FieldRow. */
export function ClearButton({ label, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <Icon name="close-circle" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -6,
    marginRight: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
