import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { MemberPicker } from '../../components/MemberPicker';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SelectRow } from '../../components/SelectRow';
import { Text } from '../../components/Text';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { getCopyOwnerId } from '../../lib/events/eventDraft';
import type { EventDraft } from '../../lib/events/eventDraft';
import { getMemberName } from '../../lib/family/members';
import { toggleValue } from '../../lib/records/toggleValue';
import { spacing } from '../../theme';

const VISIBILITY_OPTIONS = [
  { value: 'personal', label: 'Personal', icon: 'lock-closed' },
  { value: 'shared', label: 'Shared', icon: 'people' },
] as const;

interface Props {
  /** The owner of the saved event. Undefined if the form creates an event. */
  storedOwnerId: string | undefined;
}

/** Visibility, participants and owner. Another adult's event keeps its visibility and owner. */
export function AudienceFields({ storedOwnerId }: Props): ReactNode {
  const userId = useCurrentUser().id;
  const members = useMembers();
  const { control } = useFormContext<EventDraft>();
  const { value: visibility, onChange: setVisibility } = useController({
    control,
    name: 'visibility',
  }).field;
  const { value: ownerId, onChange: setOwnerId } = useController({
    control,
    name: 'ownerId',
  }).field;
  const { value: participantIds, onChange: setParticipantIds } = useController({
    control,
    name: 'participantIds',
  }).field;

  const storedOwner = members.find(({ id }) => id === (storedOwnerId ?? userId));
  const isOwnEvent = storedOwner?.id === userId;
  const canChangeOwner = isOwnEvent || storedOwner?.isChild === true;
  const ownerOptions = members
    .filter(({ id, isChild }) => isChild || id === userId)
    .map((member) => ({
      value: member.id,
      label: member.displayName,
      leading: <Avatar member={member} />,
    }));
  // If another adult's event is removed while it is open, the form saves a copy.
  const selectedOwnerId = getCopyOwnerId(ownerId, userId, members);

  function changeVisibility(newVisibility: EventDraft['visibility']): void {
    setVisibility(newVisibility);
    if (newVisibility === 'personal') setOwnerId(userId);
  }

  return (
    <RowGroup>
      {isOwnEvent && (
        <SegmentedControl
          label="Visibility"
          options={VISIBILITY_OPTIONS}
          value={visibility}
          onChange={changeVisibility}
          style={styles.visibility}
        />
      )}
      {!canChangeOwner && (
        <Row
          title={`Shared by ${getMemberName(storedOwner)}`}
          leading={<Avatar member={storedOwner} />}
        />
      )}
      {visibility === 'personal' ? (
        <Text variant="secondary" isCentred style={styles.explanation}>
          Only you can see this event.
        </Text>
      ) : (
        <MemberPicker
          label="Who’s going?"
          isMultiple
          selectedIds={participantIds}
          onPress={(memberId) => setParticipantIds(toggleValue(participantIds, memberId))}
        />
      )}
      {visibility === 'shared' && canChangeOwner && ownerOptions.length > 1 && (
        <SelectRow
          title="Belongs to"
          leading={ownerOptions.find(({ value }) => value === selectedOwnerId)?.leading}
          options={ownerOptions}
          value={selectedOwnerId}
          onChange={setOwnerId}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  visibility: { marginHorizontal: spacing.row, marginVertical: 6 },
  explanation: { padding: spacing.md },
});
