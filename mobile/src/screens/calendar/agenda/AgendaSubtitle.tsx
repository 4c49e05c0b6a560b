import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordType } from '../../../api/types';
import { Icon, type IconName } from '../../../components/Icon';
import { PendingBadge } from '../../../components/PendingBadge';
import { Text } from '../../../components/Text';
import { spacing, type Tone } from '../../../theme';

interface Props {
  text: string;
  icons?: IconName[];
  tone?: Tone;
  recordType: RecordType;
  id: string;
}

/** The second line of an agenda row, with the record's pending badge. */
export function AgendaSubtitle({ text, icons, tone, recordType, id }: Props): ReactNode {
  return (
    <View style={styles.subtitle}>
      <View style={styles.details}>
        {icons?.map((name) => (
          <Icon key={name} name={name} size={13} />
        ))}
        <Text variant="secondary" tone={tone} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
      <PendingBadge recordType={recordType} id={id} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The badge wraps below details that leave it no room.
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  details: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1, marginRight: 2 },
});
