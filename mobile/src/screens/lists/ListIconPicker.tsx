import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { LIST_ICONS, type ListIconName } from '../../lib/lists/listIcons';
import { radii, sizes, spacing, usePalette } from '../../theme';

interface Props {
  value: ListIconName;
  onChange: (icon: ListIconName) => void;
}

export function ListIconPicker({ value, onChange }: Props): ReactNode {
  const palette = usePalette();

  return (
    <Card role="radiogroup" aria-label="Icon" style={styles.grid}>
      {LIST_ICONS.map(({ name, label }) => {
        const isSelected = name === value;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(name)}
            style={styles.cell}
          >
            <View
              style={[
                styles.tile,
                { backgroundColor: isSelected ? palette.lists : palette.control },
              ]}
            >
              <Icon
                name={isSelected ? name : `${name}-outline`}
                size={22}
                tone={isSelected ? 'onAccent' : 'text'}
              />
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  cell: { flexBasis: '18%', flexGrow: 1, alignItems: 'center', paddingVertical: spacing.xs + 2 },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
