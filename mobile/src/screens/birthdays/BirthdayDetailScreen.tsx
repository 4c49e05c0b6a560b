import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useRecord } from '../../hooks/useRecords';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import type { ScreenProps } from '../../navigation/types';
import { BirthdayHeading } from './BirthdayHeading';
import { BirthdayOptionRows } from './BirthdayOptionRows';
import { GiftPlanSection } from './GiftPlanSection';

export function BirthdayDetailScreen({
  navigation,
  route,
}: ScreenProps<'BirthdayDetail'>): ReactNode {
  const { birthdayId } = route.params;
  const birthday = useRecord('birthdays', birthdayId);
  const saveEdits = useSaveEdits();
  const refreshControl = useRefreshControl();

  if (!birthday) return <MissingRecordScreen noun="birthday" />;

  return (
    <Screen>
      <ScreenHeader
        actions={
          <Button
            label="Edit"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('BirthdayEditor', { birthdayId })}
          />
        }
      />
      <ScrollContent refreshControl={refreshControl}>
        <BirthdayHeading birthday={birthday} />
        <BirthdayOptionRows
          savedBirthday={birthday}
          values={birthday}
          onChange={(fields) =>
            saveEdits([{ action: 'update', recordType: 'birthdays', id: birthdayId, fields }])
          }
        />
        <GiftPlanSection birthday={birthday} />
      </ScrollContent>
    </Screen>
  );
}
