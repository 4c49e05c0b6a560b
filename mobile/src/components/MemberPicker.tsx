import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMembers } from '../hooks/useFamily';
import { spacing } from '../theme';
import { MemberOption } from './MemberOption';
import { Text } from './Text';

interface Props {
  label: string;
  hint?: string;
  selectedIds: readonly string[];
  /** Checkboxes instead of radio buttons. */
  isMultiple?: boolean;
  onPress: (memberId: string) => void;
  /** Adds the option "Anyone", which stands for an empty selection. */
  onClear?: () => void;
}

/** A grid of the family's avatars, as a row of a RowGroup. */
export function MemberPicker({
  label,
  hint,
  selectedIds,
  isMultiple,
  onPress,
  onClear,
}: Props): ReactNode {
  const members = useMembers();
  const optionCount = members.length + (onClear ? 1 : 0);
  const optionProps = {
    role: isMultiple ? 'checkbox' : 'radio',
    // A fifth column avoids a last row with a single avatar.
    columnCount: optionCount > 4 && optionCount % 4 === 1 ? 5 : 4,
  } as const;

  return (
    <View style={styles.container}>
      <Text variant="caption" tone="secondary" style={styles.text}>
        {label}
      </Text>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
        {members.map((member) => (
          <MemberOption
            key={member.id}
            {...optionProps}
            member={member}
            label={member.displayName}
            isSelected={selectedIds.includes(member.id)}
            onPress={() => onPress(member.id)}
          />
        ))}
        {onClear && (
          <MemberOption
            {...optionProps}
            label="Anyone"
            isSelected={selectedIds.length === 0}
            onPress={onClear}
          />
        )}
      </View>
      {hint !== undefined && (
        <Text variant="secondary" style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.md },
  text: { paddingHorizontal: spacing.row },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
