import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { VirtualList } from '../../components/VirtualList';
import { useRecords } from '../../hooks/useRecords';
import {
  filterImportCandidates,
  isSelectedByDefault,
  listImportCandidates,
  type DeviceBirthday,
  type ImportCandidate,
  type ImportSource,
} from '../../lib/birthdays/importCandidates';
import { spacing } from '../../theme';
import { BirthdayImportBar } from './BirthdayImportBar';
import { ImportCandidateRow } from './ImportCandidateRow';

interface Props {
  source: ImportSource;
  deviceBirthdays: DeviceBirthday[];
}

export function ImportPicker({ source, deviceBirthdays }: Props): ReactNode {
  const birthdays = useRecords('birthdays');
  const [query, setQuery] = useState('');
  const [isShared, setIsShared] = useState(true);
  // Only the user's explicit choices, by `sourceRef`, so that they outlast a second read.
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(new Map());

  const candidates = useMemo(
    () => listImportCandidates(deviceBirthdays, birthdays),
    [deviceBirthdays, birthdays],
  );
  const matches = useMemo(() => filterImportCandidates(candidates, query), [candidates, query]);

  const setSelection = useCallback((targets: ImportCandidate[], isSelected: boolean) => {
    setChoices(
      (current) =>
        new Map([...current, ...targets.map(({ sourceRef }) => [sourceRef, isSelected] as const)]),
    );
  }, []);

  function isSelected(candidate: ImportCandidate): boolean {
    return choices.get(candidate.sourceRef) ?? isSelectedByDefault(candidate);
  }

  const selection = candidates.filter(isSelected);
  // "Select all" omits duplicates and private events, unless there is nothing else to select.
  const newMatches = matches.filter(isSelectedByDefault);
  const selectAllTargets = newMatches.length > 0 ? newMatches : matches;
  const areAllSelected = selectAllTargets.every(isSelected);

  const header = (
    <>
      <TextField
        label="Search by name"
        placeholder="Search by name"
        isLabelHidden
        icon="search"
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {query === '' && (
        <RowGroup style={styles.sharing}>
          <SwitchRow
            icon="people-outline"
            title="Shared with family"
            subtitle={isShared ? 'Your family will see them' : 'Only you will see them'}
            value={isShared}
            onChange={setIsShared}
          />
        </RowGroup>
      )}
      {matches.length > 0 && (
        <View style={styles.summary}>
          <Text variant="sectionLabel" isTabular style={styles.count}>
            {selection.length} of {candidates.length} selected
          </Text>
          <Button
            label={areAllSelected ? 'Select none' : 'Select all'}
            variant="text"
            isCompact
            onPress={() =>
              setSelection(areAllSelected ? matches : selectAllTargets, !areAllSelected)
            }
          />
        </View>
      )}
    </>
  );

  return (
    <>
      <VirtualList
        data={matches}
        keyExtractor={(candidate) => candidate.sourceRef}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
            <ImportCandidateRow
              candidate={item}
              isSelected={isSelected(item)}
              onSelectionChange={setSelection}
            />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No one by that name"
            secondaryAction={{ label: 'Clear search', onPress: () => setQuery('') }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <BirthdayImportBar source={source} selection={selection} isShared={isShared} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  sharing: { marginTop: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    marginRight: -spacing.sm,
    marginTop: spacing.xs,
  },
  count: { flex: 1 },
});
