import type { ReactNode } from 'react';

import type { Member } from '../../api/types';
import { unwrapResponse } from '../../api/unwrapResponse';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useMember, useMembers } from '../../hooks/useFamily';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { useServerAction } from '../../hooks/useServerAction';
import { findUnusedColour } from '../../lib/family/members';
import type { ScreenProps } from '../../navigation/types';
import { MEMBER_COLOURS } from '../../theme';
import { MemberProfileEditor, type MemberProfile } from './MemberProfileEditor';

const HINT = 'No e-mail needed. Children get their own colour, events and tasks.';

function buildNewChild(members: readonly Member[]): Member {
  const colours = MEMBER_COLOURS.map(({ value }) => value);
  const colour = findUnusedColour(colours, members) ?? MEMBER_COLOURS[0].value;
  return { id: '', displayName: '', colour, isChild: true, photoVersion: null };
}

export function ChildEditorScreen({ route }: ScreenProps<'ChildEditor'>): ReactNode {
  const memberId = route.params?.memberId;
  const child = useMember(memberId);
  const members = useMembers();
  const requireCapacity = useRequireCapacity();
  const { runAction } = useServerAction();

  async function addChild(body: MemberProfile): Promise<boolean> {
    if (!(await requireCapacity('members'))) return false;
    return runAction(({ api }) => unwrapResponse(api.POST('/family/children', { body })));
  }

  function updateChild(userId: string, body: MemberProfile): Promise<boolean> {
    const params = { path: { userId } };
    return runAction(({ api }) =>
      unwrapResponse(api.PATCH('/family/children/{userId}', { params, body })),
    );
  }

  if (memberId === undefined) {
    return (
      <MemberProfileEditor
        title="Add a child"
        hint={HINT}
        member={buildNewChild(members)}
        onSave={addChild}
      />
    );
  }
  if (!child) return <MissingRecordScreen noun="member" />;
  return (
    <MemberProfileEditor
      title="Edit child"
      hint={HINT}
      member={child}
      onSave={(profile) => updateChild(child.id, profile)}
    />
  );
}
