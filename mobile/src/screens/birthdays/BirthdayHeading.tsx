import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Birthday } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { IconTile } from '../../components/IconTile';
import { PageHero } from '../../components/PageHero';
import { PendingBadge } from '../../components/PendingBadge';
import { Text } from '../../components/Text';
import { useMember } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { getNextBirthday } from '../../lib/birthdays/getNextBirthday';
import { describeBirthDate } from '../../lib/birthdays/upcomingBirthdays';
import { spacing } from '../../theme';

const IMAGE_SIZE = 72;

export function BirthdayHeading({ birthday }: { birthday: Birthday }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const linkedMember = useMember(birthday.linkedUserId);
  const nextDate = getNextBirthday(birthday, today).date;

  return (
    <View style={styles.heading}>
      <PageHero title={birthday.name} subtitle={describeBirthDate(birthday, today, formats)}>
        {linkedMember ? (
          <Avatar member={linkedMember} size={IMAGE_SIZE} />
        ) : (
          <IconTile icon="gift" size={IMAGE_SIZE} />
        )}
      </PageHero>
      {nextDate.getDate() !== birthday.day && (
        <Text variant="secondary" isCentred>
          Falls on {formats.formatLongDayMonth(nextDate)} in {nextDate.getFullYear()}
        </Text>
      )}
      <View style={styles.badge}>
        <PendingBadge recordType="birthdays" id={birthday.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.md },
  badge: { alignSelf: 'center' },
});
