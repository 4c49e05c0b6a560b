import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Birthday, Member } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SelectRow } from '../../components/SelectRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useConfirm } from '../../hooks/useConfirm';
import { useCurrentUser, useMember, useMembers } from '../../hooks/useFamily';
import type { BirthdayOptions } from '../../lib/birthdays/birthdayForm';
import { findMatchingMember } from '../../lib/birthdays/matchNames';
import { listBirthdayReminderOptions } from '../../lib/birthdays/reminderOptions';
import { getMemberName } from '../../lib/family/members';
import { spacing } from '../../theme';

interface Props {
  /** Decides what the user may change. Undefined for a new birthday. */
  savedBirthday: Birthday | undefined;
  values: BirthdayOptions & { name: string };
  onChange: (changes: Partial<BirthdayOptions>) => void;
}

function describeLinkSuggestion({ id, displayName, isChild }: Member, userId: string): string {
  if (id === userId) return 'Is this your birthday? Link it, and your gifts stay a surprise.';
  const question = `Is this ${displayName} from your family?`;
  return isChild ? question : `${question} Link the birthday to hide its gift ideas from them.`;
}

/** Sharing, reminder and member link, in both Birthday Detail and the editor. */
export function BirthdayOptionRows({ savedBirthday, values, onChange }: Props): ReactNode {
  const user = useCurrentUser();
  const members = useMembers();
  const requestConfirmation = useConfirm();

  const isOwner = !savedBirthday || savedBirthday.ownerId === user.id;
  const ownerName = getMemberName(useMember(savedBirthday?.ownerId));
  const suggestedMember = values.linkedUserId
    ? undefined
    : findMatchingMember(values.name, members);

  async function linkMember(linkedUserId: string | null): Promise<void> {
    const canLink =
      linkedUserId !== user.id ||
      (await requestConfirmation({
        title: 'Link this birthday to you?',
        message: 'You won’t see its gift ideas, and only another member can remove the link.',
        confirmLabel: 'Link to me',
      }));
    if (canLink) onChange({ linkedUserId });
  }

  const memberOptions = members.map((member) => ({
    value: member.id,
    label: member.id === user.id ? 'You' : member.displayName,
    subtitle: member.isChild ? undefined : 'Won’t see the gift ideas',
    leading: <Avatar member={member} size={32} />,
  }));

  return (
    <View style={styles.container}>
      <RowGroup>
        <SwitchRow
          icon="people-outline"
          title="Shared with family"
          subtitle={isOwner ? undefined : `Added by ${ownerName}`}
          value={values.shared}
          isDisabled={!isOwner}
          onChange={(shared) => onChange({ shared })}
        />
        <SelectRow
          icon="notifications-outline"
          title="Remind"
          options={listBirthdayReminderOptions(values.remindDaysBefore)}
          value={values.remindDaysBefore}
          onChange={(remindDaysBefore) => onChange({ remindDaysBefore })}
        />
        {savedBirthday?.linkedUserId === user.id ? (
          <Row icon="link-outline" title="Family member" value="You" />
        ) : (
          <SelectRow
            icon="link-outline"
            title="Family member"
            options={[{ value: null, label: 'Not linked' }, ...memberOptions]}
            value={values.linkedUserId}
            onChange={linkMember}
          />
        )}
      </RowGroup>
      {suggestedMember && (
        <Banner
          icon="link"
          tone="accent"
          message={describeLinkSuggestion(suggestedMember, user.id)}
          action={{ label: 'Link', onPress: () => linkMember(suggestedMember.id) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
