import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { OptionRow } from '../../components/OptionRow';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { formatBirthDate } from '../../lib/birthdays/birthDate';
import type { ImportCandidate } from '../../lib/birthdays/importCandidates';
import { joinLabelParts } from '../../lib/text/joinLabelParts';
import { spacing } from '../../theme';

const DUPLICATE_LABELS = { birthday: 'Already added', candidate: 'Listed twice' };

interface Props {
  candidate: ImportCandidate;
  isSelected: boolean;
  onSelectionChange: (candidates: ImportCandidate[], isSelected: boolean) => void;
}

export const ImportCandidateRow = memo(function ImportCandidateRow({
  candidate,
  isSelected,
  onSelectionChange,
}: Props): ReactNode {
  const dateText = formatBirthDate(candidate, useFormats());
  const duplicateLabel = candidate.duplicateOf && DUPLICATE_LABELS[candidate.duplicateOf];

  return (
    <OptionRow
      isMultiple
      aria-label={joinLabelParts([candidate.name, dateText, duplicateLabel])}
      title={candidate.name}
      subtitle={
        <View style={styles.details}>
          <Text variant="secondary">{dateText}</Text>
          {duplicateLabel && <Badge label={duplicateLabel} tone="secondary" />}
        </View>
      }
      isSelected={isSelected}
      onPress={() => onSelectionChange([candidate], !isSelected)}
    />
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
