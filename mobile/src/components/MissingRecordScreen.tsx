import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces a screen whose record was deleted or is no longer visible to the user. */
export function MissingRecordScreen({ noun }: { noun: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        icon="eye-off"
        title={`This ${noun} is no longer here`}
        message="Someone in your family may have removed it."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
