import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacities, sizes, useAccent, usePalette } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({ icon, label, onPress, isPrimary, isDisabled }: Props): ReactNode {
  const palette = usePalette();
  const accent = useAccent();
  const colours = isPrimary
    ? { backgroundColor: accent, borderColor: accent }
    : { backgroundColor: palette.raised, borderColor: palette.border };

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.circle, colours, isDisabled && styles.disabled]}>
        <Icon name={icon} size={isPrimary ? 24 : 21} tone={isPrimary ? 'onAccent' : 'text'} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { padding: (sizes.touchTarget - sizes.roundButton) / 2 },
  circle: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    borderRadius: sizes.roundButton / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
