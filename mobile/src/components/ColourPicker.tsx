import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Member } from '../api/types';
import { findUnusedColour } from '../lib/family/members';
import { MEMBER_COLOURS, ON_MEMBER_COLOUR, sizes, spacing } from '../theme';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLOUR_ROWS = [MEMBER_COLOURS.slice(0, 5), MEMBER_COLOURS.slice(5)];

interface Props {
  label: string;
  value: string;
  onChange: (colour: string) => void;
  /** Each of these members is shown on the swatch of their colour. */
  otherMembers?: readonly Member[];
}

/** Returns the picker's initial value for a new member or feed: an unused colour, if one is left. */
export function getDefaultColour(owners: readonly { colour: string }[]): string {
  const colours = MEMBER_COLOURS.map(({ value }) => value);
  return findUnusedColour(colours, owners) ?? MEMBER_COLOURS[0].value;
}

export function ColourPicker({ label, value, onChange, otherMembers = [] }: Props): ReactNode {
  function renderSwatch({ name, value: colour }: (typeof MEMBER_COLOURS)[number]): ReactNode {
    const isSelected = colour === value.toUpperCase();
    const member = otherMembers.find((other) => other.colour.toUpperCase() === colour);
    return (
      <Touchable
        key={colour}
        role="radio"
        aria-label={member ? `${name}, used by ${member.displayName}` : name}
        aria-checked={isSelected}
        onPress={() => onChange(colour)}
        style={[styles.swatch, { backgroundColor: colour }]}
      >
        {isSelected && <Icon name="checkmark" size={24} colour={ON_MEMBER_COLOUR} />}
        {!isSelected && member && <Avatar member={member} size={34} />}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      <Text aria-hidden variant="control" tone="secondary">
        {label}
      </Text>
      {COLOUR_ROWS.map((colours, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {colours.map(renderSwatch)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm + 2 },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
