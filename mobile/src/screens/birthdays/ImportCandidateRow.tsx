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

function getBadgeLabel({ duplicateOf, isPrivate }: ImportCandidate): string | undefined {
  if (duplicateOf) return DUPLICATE_LABELS[duplicateOf];
  return isPrivate ? 'Private' : undefined;
}

export const ImportCandidateRow = memo(function ImportCandidateRow({
  candidate,
  isSelected,
  onSelectionChange,
}: Props): ReactNode {
  const dateText = formatBirthDate(candidate, useFormats());
  const badgeLabel = getBadgeLabel(candidate);

  return (
    <OptionRow
      isMultiple
      aria-label={joinLabelParts([candidate.name, dateText, badgeLabel])}
      title={candidate.name}
      subtitle={
        <View style={styles.details}>
          <Text variant="secondary">{dateText}</Text>
          {badgeLabel && <Badge label={badgeLabel} tone="secondary" />}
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
