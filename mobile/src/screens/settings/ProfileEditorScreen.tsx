import type { ReactNode } from 'react';

import { useCurrentUser } from '../../hooks/useFamily';
import { useServerAction } from '../../hooks/useServerAction';
import { MemberProfileEditor } from '../family/MemberProfileEditor';

export function ProfileEditorScreen(): ReactNode {
  const user = useCurrentUser();
  const { runAction } = useServerAction();
  return (
    <MemberProfileEditor
      title="Your profile"
      hint="This is how your family sees you."
      member={{ ...user, isChild: false }}
      onSave={(profile) => runAction((engine) => engine.updateProfile(profile))}
    />
  );
}
