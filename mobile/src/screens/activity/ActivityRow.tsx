import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordType } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useRecord } from '../../hooks/useRecords';
import {
  describeBurst,
  describeEventStart,
  getActorName,
  getBurstLink,
  type ActivityBurst,
  type ActivityContext,
} from '../../lib/activity/describeActivity';
import { joinDetails } from '../../lib/text/joinDetails';
import { sizes, spacing, usePalette, type Area } from '../../theme';

const AVATAR_SIZE = 36;
const BADGE_SIZE = 20;
const CHEVRON_SIZE = 17;
// Keeps the English word order when the sentence starts with a right-to-left name.
const LEFT_TO_RIGHT_MARK = '\u200E';

const BADGES: Record<RecordType | 'members', { icon: IconName; area: Area }> = {
  events: { icon: 'calendar-clear', area: 'calendar' },
  calendarFeeds: { icon: 'link', area: 'calendar' },
  tasks: { icon: 'checkmark-sharp', area: 'tasks' },
  lists: { icon: 'cart', area: 'lists' },
  listItems: { icon: 'cart', area: 'lists' },
  birthdays: { icon: 'gift', area: 'birthdays' },
  giftIdeas: { icon: 'gift', area: 'birthdays' },
  members: { icon: 'people', area: 'family' },
};

interface Props {
  burst: ActivityBurst;
  context: ActivityContext;
}

export const ActivityRow = memo(function ActivityRow({ burst, context }: Props): ReactNode {
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const palette = usePalette();
  const [entry] = burst;
  const link = getBurstLink(burst);
  const record = useRecord(link?.recordType ?? 'events', link?.id);
  const actor = context.members.find(({ id }) => id === entry.actorId);
  const badge = BADGES[entry.recordType ?? 'members'];
  const parentName = entry.parentId && record && 'name' in record ? record.name : undefined;
  const details = joinDetails([
    describeEventStart(entry, context),
    parentName,
    burst.length > 1 ? burst.map(({ title }) => title).join(', ') : undefined,
  ]);

  function getOpenAction(): (() => void) | undefined {
    if (link) return record && (() => openRecord(link.recordType, link.id));
    if (entry.action === 'imported') {
      const screen = entry.recordType === 'birthdays' ? 'Birthdays' : 'Calendar';
      return () => navigation.navigate('Tabs', { screen }, { pop: true });
    }
    if (entry.recordType || !actor) return undefined;
    return () => navigation.navigate('MemberDetail', { memberId: actor.id });
  }

  const openAction = getOpenAction();
  const Container = openAction ? Touchable : View;

  return (
    <Container accessible onPress={openAction} style={styles.row}>
      <View>
        <Avatar member={actor} size={AVATAR_SIZE} />
        <View
          style={[
            styles.badge,
            { backgroundColor: palette[badge.area], borderColor: palette.card },
          ]}
        >
          <Icon name={badge.icon} size={10} tone="onAccent" />
        </View>
      </View>
      <View style={styles.labels}>
        <Text numberOfLines={5}>
          {LEFT_TO_RIGHT_MARK}
          <Text weight="semibold">{getActorName(entry, context)}</Text> {describeBurst(burst)}
        </Text>
        {details !== '' && (
          <Text variant="secondary" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
      <Text variant="secondary" isTabular isInGrid>
        {context.formats.formatTime(new Date(entry.createdAt))}
      </Text>
      <View style={styles.accessory}>
        {openAction && <Icon name="chevron-forward" size={CHEVRON_SIZE} />}
      </View>
    </Container>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.row,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labels: { flex: 1, marginLeft: spacing.lg, marginRight: spacing.sm },
  accessory: { width: CHEVRON_SIZE, marginLeft: 2 },
});
