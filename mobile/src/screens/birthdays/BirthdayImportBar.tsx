import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { hasCapacity, useCapacity } from '../../hooks/useCapacity';
import { useEngineValue } from '../../hooks/useEngineValue';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useToast } from '../../hooks/useToast';
import {
  planBirthdayImport,
  type ImportCandidate,
  type ImportSource,
} from '../../lib/birthdays/importCandidates';
import { describeReachedLimit } from '../../lib/subscription/capacity';
import { formatCount } from '../../lib/text/formatCount';
import { spacing } from '../../theme';

interface Props {
  source: ImportSource;
  selection: ImportCandidate[];
  isShared: boolean;
}

export function BirthdayImportBar({ source, selection, isShared }: Props): ReactNode {
  const navigation = useNavigation();
  const saveEdits = useSaveEdits();
  const showToast = useToast();
  const requireCapacity = useRequireCapacity();
  const capacity = useCapacity('birthdays');
  const selectedCount = selection.length;
  const isWithinLimit = useEngineValue((engine) => hasCapacity(engine, 'birthdays', selectedCount));
  const [isImporting, setIsImporting] = useState(false);
  const countText = formatCount(selectedCount, 'birthday');

  async function importSelection(): Promise<void> {
    setIsImporting(true);
    const edits = planBirthdayImport(selection, { source, shared: isShared }, randomUUID);
    if ((await requireCapacity('birthdays', selectedCount)) && (await saveEdits(edits))) {
      showToast({ message: `Imported ${countText}` });
      if (navigation.isFocused()) navigation.goBack();
    } else {
      setIsImporting(false);
    }
  }

  return (
    <BottomBar>
      {selectedCount > 0 && !isWithinLimit && (
        <Banner
          icon="sparkles"
          tone="warning"
          message={describeReachedLimit('birthdays', capacity, selectedCount)}
          style={styles.banner}
        />
      )}
      <Button
        label={selectedCount > 0 ? `Import ${countText}` : 'Import'}
        isDisabled={selectedCount === 0}
        isLoading={isImporting}
        onPress={importSelection}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.sm },
});
