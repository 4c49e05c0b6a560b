import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../hooks/useFormats';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsPending } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { describeAge } from '../../lib/birthdays/upcomingBirthdays';
import { getBadgeTint, spacing, useAccent, usePalette } from '../../theme';
import { Confetti } from './Confetti';
import { CountdownCircle } from './CountdownCircle';
import { useBirthdayButton, type BirthdayItemProps } from './useBirthdayButton';

const MAX_LARGE_NAME_LENGTH = 20;

export function FeaturedBirthdayCard(props: BirthdayItemProps): ReactNode {
  const { birthday, date, age, daysUntil, buttonProps, requestDelete } = useBirthdayButton(props);
  const { formatShortDate } = useFormats();
  const today = useToday();
  const accent = useAccent();
  const { background, text } = getBadgeTint(accent, usePalette().card);
  const isPending = useIsPending('birthdays', birthday.id);
  const isNarrow = useIsNarrowScreen();
  const hasBadges = props.giftSummary !== undefined || !birthday.shared || isPending;
  const isLongName = birthday.name.length > MAX_LARGE_NAME_LENGTH;
  const ageText = describeAge(age);

  return (
    <Card style={[styles.card, { borderColor: getBadgeTint(accent, background).background }]}>
      <SwipeToDelete recordId={birthday.id} onDelete={requestDelete}>
        <View style={{ backgroundColor: background }}>
          <Touchable {...buttonProps} style={styles.content}>
            <View style={styles.labels}>
              <Text variant="sectionLabel" colour={text} style={styles.date}>
                {daysUntil === 0 ? 'Hooray' : 'Next up'} · {formatShortDate(date, today)}
              </Text>
              <Text variant={isNarrow || isLongName ? 'heading' : 'pageTitle'} numberOfLines={2}>
                {birthday.name}
              </Text>
              {ageText && <Text>{ageText}</Text>}
              <View style={[styles.badges, hasBadges && styles.spacedBadges]}>
                {props.giftSummary && (
                  <Badge icon="gift" label={props.giftSummary} surface={background} />
                )}
                {!birthday.shared && (
                  <Badge icon="lock-closed" label="Only you" surface={background} />
                )}
                {isPending && (
                  <Badge icon="cloud-upload-outline" label="pending" surface={background} />
                )}
              </View>
            </View>
            <Confetti>
              <CountdownCircle daysUntil={daysUntil} />
            </Confetti>
          </Touchable>
        </View>
      </SwipeToDelete>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg + 2 },
  labels: { flex: 1 },
  date: { marginBottom: 3 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
  spacedBadges: { marginTop: spacing.sm + 2 },
});
