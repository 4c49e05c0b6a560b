import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import type { ImportSource } from '../../lib/birthdays/importCandidates';
import { ImportPicker } from './ImportPicker';
import { ImportProgress } from './ImportProgress';
import { IMPORT_SOURCE_TEXTS } from './importSourceTexts';
import { useDeviceBirthdays } from './useDeviceBirthdays';

/** Reads the device's birthdays and shows the progress, the failure or the result. */
export function ImportLoader({ source }: { source: ImportSource }): ReactNode {
  const navigation = useNavigation();
  const requireCapacity = useRequireCapacity();
  const { query, progress } = useDeviceBirthdays(source);
  const texts = IMPORT_SOURCE_TEXTS[source];

  async function openEditor(): Promise<void> {
    if (await requireCapacity('birthdays'))
      navigation.dispatch(StackActions.replace('BirthdayEditor'));
  }

  if (query.data?.length) return <ImportPicker source={source} deviceBirthdays={query.data} />;

  return (
    <ScrollContent>
      {query.isPending && <ImportProgress title={texts.readingTitle} progress={progress} />}
      {query.isError && (
        <EmptyState
          icon="alert-circle"
          tone="error"
          title={texts.failureTitle}
          message="Nothing was imported. Please try again."
          action={{ label: 'Retry', icon: 'refresh', onPress: query.refetch }}
        />
      )}
      {query.isSuccess && (
        <EmptyState
          icon="search"
          title="No birthdays found"
          message={texts.emptyMessage}
          action={{ label: 'Add manually', icon: 'add', onPress: openEditor }}
        />
      )}
    </ScrollContent>
  );
}
