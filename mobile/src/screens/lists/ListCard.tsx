import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { PendingBadge } from '../../components/PendingBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { getDeleteActionProps, SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDeleteList } from '../../hooks/useDeleteList';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { getListIcon } from '../../lib/lists/listIcons';
import { isListComplete } from '../../lib/lists/listProgress';
import { formatReminderBadge, getUpcomingReminder } from '../../lib/lists/listReminder';
import type { ListSummary } from '../../lib/lists/listSummaries';
import { spacing } from '../../theme';
import { useProgressText } from './useProgressText';

export const ListCard = memo(function ListCard({
  list,
  preview,
  ...progress
}: ListSummary): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const now = useNow();
  const deleteList = useDeleteList();
  const progressText = useProgressText(progress);

  const isComplete = isListComplete(progress);
  const reminder = getUpcomingReminder(list, now);
  const handleDelete = (): void => void deleteList(list);

  return (
    <Card style={styles.card}>
      <SwipeToDelete recordId={list.id} onDelete={handleDelete}>
        <Touchable
          {...getDeleteActionProps(handleDelete)}
          onPress={() => navigation.navigate('ListDetail', { listId: list.id })}
          style={styles.content}
        >
          <View style={styles.row}>
            <IconTile icon={getListIcon(list.icon)} size={44} />
            <View style={styles.summary}>
              <View style={styles.labels}>
                <Text variant="header" numberOfLines={2}>
                  {list.name}
                </Text>
                <Text variant="secondary" isTabular>
                  {progressText}
                </Text>
              </View>
              <PendingBadge recordType="lists" id={list.id} />
              {isComplete && <Badge label="Done" icon="checkmark" tone="success" />}
              {!isComplete && reminder && (
                <Badge label={formatReminderBadge(reminder, now, formats)} icon="notifications" />
              )}
            </View>
            <Icon name="chevron-forward" size={17} />
          </View>
          {progress.itemCount > 0 && (
            <View aria-hidden>
              <ProgressBar
                label="Items bought"
                value={progress.boughtCount}
                total={progress.itemCount}
              />
            </View>
          )}
          {preview !== '' && (
            <Text aria-hidden variant="secondary" numberOfLines={1} style={styles.preview}>
              {preview}
            </Text>
          )}
        </Touchable>
      </SwipeToDelete>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm + 2 },
  content: { gap: spacing.md, padding: spacing.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    marginLeft: spacing.xs,
  },
  // With `flexShrink` instead of `maxWidth`, Yoga would never wrap the parent row.
  labels: { flexGrow: 1, maxWidth: '100%' },
  preview: { marginTop: -2 },
});
