import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useCurrentUser } from '../../hooks/useFamily';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { GiftIdeaForm } from './GiftIdeaForm';

export function GiftIdeaEditorScreen({ route }: ScreenProps<'GiftIdeaEditor'>): ReactNode {
  const { birthdayId, giftIdeaId } = route.params;
  const user = useCurrentUser();
  const birthday = useRecord('birthdays', birthdayId);
  const giftIdea = useRecord('giftIdeas', giftIdeaId);

  if (!birthday) return <MissingRecordScreen noun="birthday" />;
  if (birthday.linkedUserId === user.id || (giftIdeaId && !giftIdea)) {
    return <MissingRecordScreen noun="gift idea" />;
  }
  return <GiftIdeaForm birthday={birthday} giftIdea={giftIdea} />;
}
