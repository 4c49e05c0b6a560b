import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useCurrentUser } from '../../hooks/useFamily';
import { useInitialRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { GiftIdeaForm } from './GiftIdeaForm';

export function GiftIdeaEditorScreen({ route }: ScreenProps<'GiftIdeaEditor'>): ReactNode {
  const { birthdayId, giftIdeaId } = route.params;
  const user = useCurrentUser();
  const birthday = useInitialRecord('birthdays', birthdayId);
  const giftIdea = useInitialRecord('giftIdeas', giftIdeaId);

  if (!birthday) return <MissingRecordScreen noun="birthday" />;
  if (birthday.linkedUserId === user.id || (giftIdeaId && !giftIdea)) {
    return <MissingRecordScreen noun="gift idea" />;
  }
  return <GiftIdeaForm birthdayId={birthdayId} initialGiftIdea={giftIdea} />;
}
