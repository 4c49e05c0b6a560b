import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { CheckCircle, type CheckCircleProps } from './CheckCircle';
import { Touchable } from './Touchable';

interface Props extends CheckCircleProps {
  label: string;
  onToggle: () => void;
}

/** Its target includes a card's row padding, so it is the first child of a row without padding. */
export function Checkbox({ label, onToggle, ...circleProps }: Props): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={circleProps.isChecked}
      onPress={() => onToggle()}
      style={styles.target}
    >
      <CheckCircle {...circleProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: 50,
    minHeight: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
