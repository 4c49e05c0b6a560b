import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useMembers } from '../../hooks/useFamily';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSyncRetry } from '../../hooks/useSyncRetry';
import { useLoadState } from '../../hooks/useSyncStatus';
import { useAccent } from '../../theme';
import { NoticeCard } from './NoticeCard';

interface Props {
  /** Whether the family has nothing on its calendar. */
  isEmpty: boolean;
  /** Whether nothing is left after the filter. */
  isFilteredEmpty: boolean;
  onAddEvent: () => void;
  onClearFilter: () => void;
}

/** Explains why the calendar is blank or incomplete, and offers the next step. */
export function CalendarNotice({
  isEmpty,
  isFilteredEmpty,
  onAddEvent,
  onClearFilter,
}: Props): ReactNode {
  const navigation = useNavigation();
  const accent = useAccent();
  const loadState = useLoadState();
  const isOnlyMember = useMembers().length === 1;
  const isNarrow = useIsNarrowScreen();
  const retryProps = useSyncRetry();

  if (loadState === 'loading') {
    return (
      <NoticeCard icon="cloud-download" message="Loading your plans…">
        <ActivityIndicator aria-label="Loading" color={accent} style={styles.control} />
      </NoticeCard>
    );
  }

  if (loadState === 'failed') {
    return (
      <NoticeCard icon="cloud-offline" message="Couldn’t load all your plans.">
        <Button {...retryProps} style={styles.control} />
      </NoticeCard>
    );
  }

  if (isEmpty) {
    return (
      <NoticeCard icon="calendar" message="No plans yet – add the first event.">
        {isOnlyMember && (
          <Button
            label="Invite family"
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', { screen: 'Family' })}
            style={styles.control}
          />
        )}
        <Button
          label="Add event"
          icon={isNarrow ? undefined : 'add'}
          onPress={onAddEvent}
          style={styles.control}
        />
      </NoticeCard>
    );
  }

  return (
    isFilteredEmpty && (
      <NoticeCard icon="eye-off" message="Your filter hides every plan.">
        <Button label="Show all plans" onPress={onClearFilter} style={styles.control} />
      </NoticeCard>
    )
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1 },
});
