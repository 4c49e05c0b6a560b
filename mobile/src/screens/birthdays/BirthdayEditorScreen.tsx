import type { ReactNode } from 'react';

import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useInitialRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/types';
import { BirthdayForm } from './BirthdayForm';

export function BirthdayEditorScreen({ route }: ScreenProps<'BirthdayEditor'>): ReactNode {
  const birthdayId = route.params?.birthdayId;
  const birthday = useInitialRecord('birthdays', birthdayId);

  if (birthdayId && !birthday) return <MissingRecordScreen noun="birthday" />;
  return <BirthdayForm initialBirthday={birthday} />;
}
