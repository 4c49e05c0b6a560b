import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { spacing, usePalette } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

export interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  closeLabel?: 'Done' | 'Cancel';
}

/** BottomSheet creates its `handleComponent` itself, so the props arrive through a context. */
export const SheetHeaderContext = createContext<SheetHeaderProps | null>(null);

/** The handle, title and close button, which stay in view while a sheet's content scrolls. */
export function SheetHeader(): ReactNode {
  const {
    title,
    onClose,
    closeLabel = 'Done',
  } = useRequiredContext(SheetHeaderContext, 'SheetPanel');
  const palette = usePalette();

  return (
    <View style={styles.header}>
      <View style={[styles.handle, { backgroundColor: palette.switchTrack }]} />
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Button label={closeLabel} variant="text" isCompact onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 5, borderRadius: 3 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    marginRight: -spacing.sm,
  },
  title: { flex: 1, minWidth: 0, marginLeft: spacing.xs, marginVertical: spacing.sm },
});
