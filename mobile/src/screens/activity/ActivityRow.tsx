import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordType } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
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
import { spacing, usePalette, type Area } from '../../theme';

const AVATAR_SIZE = 36;
const BADGE_SIZE = 20;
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
  const isNarrow = useIsNarrowScreen();
  const [entry] = burst;
  const link = getBurstLink(burst);
  const record = useRecord(link?.recordType ?? 'events', link?.id);
  const actor = context.members.find(({ id }) => id === entry.actorId);
  const badge = BADGES[entry.recordType ?? 'members'];
  const parentName = entry.parentId && record && 'name' in record ? record.name : undefined;
  const time = (
    <Text variant="secondary" isTabular isInGrid>
      {context.formats.formatTime(new Date(entry.createdAt))}
    </Text>
  );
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
  const badgeColours = { backgroundColor: palette[badge.area], borderColor: palette.card };

  return (
    <Row
      accessible
      onPress={openAction}
      leading={
        <View style={styles.avatar}>
          <Avatar member={actor} size={AVATAR_SIZE} />
          <View style={[styles.badge, badgeColours]}>
            <Icon name={badge.icon} size={10} tone="onAccent" />
          </View>
        </View>
      }
      title={
        <Text numberOfLines={5}>
          {LEFT_TO_RIGHT_MARK}
          <Text weight="semibold">{getActorName(entry, context)}</Text> {describeBurst(burst)}
        </Text>
      }
      subtitle={
        <>
          {details !== '' && (
            <Text variant="secondary" numberOfLines={1}>
              {details}
            </Text>
          )}
          {isNarrow && time}
        </>
      }
      trailing={!isNarrow && time}
      accessory={openAction && 'chevron'}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  avatar: { marginRight: spacing.xs },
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
});
