import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useCurrentUser, useFamily, useMembers } from '../../hooks/useFamily';
import { useRecords } from '../../hooks/useRecords';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { useToday } from '../../hooks/useToday';
import { expandOccurrences } from '../../lib/calendar/expandOccurrences';
import { buildMemberAgenda, describeMemberDay } from '../../lib/family/memberAgenda';
import { sortMembers } from '../../lib/family/members';

const AVATAR_SIZE = 38;

export function MemberList(): ReactNode {
  const navigation = useNavigation();
  const requireCapacity = useRequireCapacity();
  const user = useCurrentUser();
  const { ownerId } = useFamily();
  const members = useMembers();
  const events = useRecords('events');
  const tasks = useRecords('tasks');
  const today = useToday();
  const occurrences = useMemo(
    () => expandOccurrences(events, { start: today, end: addDays(today, 1) }),
    [events, today],
  );

  async function openChildEditor(): Promise<void> {
    if (await requireCapacity('members')) navigation.navigate('ChildEditor');
  }

  return (
    <View>
      <SectionLabel title="Members" detail={members.length} />
      <RowGroup>
        {sortMembers(members, user.id).map((member) => (
          <Row
            key={member.id}
            testID="member-row"
            title={member.id === user.id ? `${member.displayName} (you)` : member.displayName}
            subtitle={describeMemberDay(
              buildMemberAgenda(member.id, occurrences, tasks),
              member.id === user.id,
            )}
            leading={<Avatar member={member} size={AVATAR_SIZE} />}
            trailing={member.id === ownerId && <Badge label="Owner" />}
            accessory={member.id === ownerId ? undefined : 'chevron'}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
          />
        ))}
        <Row
          title="Add a child"
          tone="accent"
          leading={
            <View style={styles.addIcon}>
              <Icon name="add-circle" size={24} tone="accent" />
            </View>
          }
          onPress={openChildEditor}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  addIcon: { width: AVATAR_SIZE, alignItems: 'center' },
});
