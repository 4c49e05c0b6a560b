import type { ReactNode } from 'react';

import type { Member } from '../../api/types';
import { unwrapResponse } from '../../api/unwrapResponse';
import { getDefaultColour } from '../../components/ColourPicker';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useMember, useMembers } from '../../hooks/useFamily';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { useServerAction } from '../../hooks/useServerAction';
import type { ScreenProps } from '../../navigation/types';
import { MemberProfileEditor, type MemberProfile } from './MemberProfileEditor';

const HINT = 'No e-mail needed. Children get their own colour, events and tasks.';

function buildNewChild(members: readonly Member[]): Member {
  const colour = getDefaultColour(members);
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
