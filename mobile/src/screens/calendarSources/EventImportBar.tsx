import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { formatCount } from '../../lib/text/formatCount';
import { sizes, spacing } from '../../theme';
import type { EventImport } from './useEventImport';

interface Props {
  eventImport: EventImport;
  onStart: () => void;
}

/** The import button, which becomes a progress bar while the import runs. */
export function EventImportBar({ eventImport, onStart }: Props): ReactNode {
  const { newEvents, importedCount, errorMessage, stopImport } = eventImport;
  const isOnline = useIsOnline();

  if (importedCount === undefined) {
    return (
      <BottomBar>
        {errorMessage && (
          <Banner icon="alert-circle" tone="error" message={errorMessage} style={styles.banner} />
        )}
        <Button label={`Import ${formatCount(newEvents.length, 'event')}`} onPress={onStart} />
      </BottomBar>
    );
  }

  return (
    <BottomBar>
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          message="Offline · the import continues when you’re back"
          style={styles.banner}
        />
      )}
      <View style={styles.row}>
        <View style={styles.progress}>
          <Text variant="control" isTabular>
            {importedCount} of {newEvents.length} imported
          </Text>
          <ProgressBar label="Import progress" value={importedCount} total={newEvents.length} />
        </View>
        <Button label="Stop" variant="secondary" isCompact onPress={stopImport} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: spacing.sm },
});
