import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import type { ImportSource } from '../../lib/birthdays/importCandidates';
import { BirthdayList } from './BirthdayList';

export function BirthdaysScreen(): ReactNode {
  const navigation = useNavigation();
  const requireCapacity = useRequireCapacity();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  async function openEditor(): Promise<void> {
    if (await requireCapacity('birthdays')) navigation.navigate('BirthdayEditor');
  }

  function openImport(source: ImportSource): void {
    navigation.navigate('BirthdayImport', { source });
  }

  return (
    <Screen>
      <TabHeader
        title="Birthdays"
        actions={
          <>
            <RoundButton
              icon="search"
              label="Search birthdays"
              onPress={() => navigation.navigate('Search', { scope: 'birthdays' })}
            />
            <RoundButton
              icon="add"
              label="New birthday"
              isPrimary
              onPress={() => setIsAddSheetOpen(true)}
            />
          </>
        }
      />
      <BirthdayList
        emptyState={
          <EmptyState
            icon="gift"
            title="No birthdays yet"
            message="Add the people you celebrate, and get a reminder in time to find a gift."
            action={{
              label: 'Import from Contacts',
              icon: 'people',
              onPress: () => openImport('contacts'),
            }}
            secondaryAction={{ label: 'Add manually', onPress: openEditor }}
          />
        }
      />
      <ActionSheet
        title="Add birthdays"
        isOpen={isAddSheetOpen}
        onClose={() => setIsAddSheetOpen(false)}
        actions={[
          {
            label: 'Add manually',
            subtitle: 'Just a name and a date',
            icon: 'create',
            onPress: openEditor,
          },
          {
            label: 'Import from Contacts',
            subtitle: 'Pick from people you know',
            icon: 'people',
            onPress: () => openImport('contacts'),
          },
          {
            label: 'Import from Calendar',
            subtitle: 'Find the ones on your phone',
            icon: 'calendar',
            onPress: () => openImport('calendar'),
          },
        ]}
      />
    </Screen>
  );
}
