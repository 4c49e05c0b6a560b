import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { LoadGate } from '../../components/LoadGate';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { VirtualList } from '../../components/VirtualList';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRecords } from '../../hooks/useRecords';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRequireCapacity } from '../../hooks/useRequireCapacity';
import { summarizeLists } from '../../lib/lists/listSummaries';
import { ListCard } from './ListCard';

export function ListsScreen(): ReactNode {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl();
  const requireCapacity = useRequireCapacity();
  const lists = useRecords('lists');
  const items = useRecords('listItems');
  const summaries = useMemo(() => summarizeLists(lists, items), [lists, items]);

  async function addList(): Promise<void> {
    if (await requireCapacity('lists')) navigation.navigate('ListEditor');
  }

  return (
    <Screen>
      <TabHeader
        title="Lists"
        actions={
          <>
            {lists.length > 0 && (
              <RoundButton
                icon="search"
                label="Search"
                onPress={() => navigation.navigate('Search')}
              />
            )}
            <RoundButton icon="add" label="New list" isPrimary onPress={addList} />
          </>
        }
      />
      <VirtualList
        data={summaries}
        renderItem={({ item: summary }) => <ListCard {...summary} />}
        keyExtractor={(summary) => summary.list.id}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={contentPadding}
        ListEmptyComponent={
          <LoadGate>
            <EmptyState
              icon="cart"
              title="No lists yet"
              message="Everyone can add to a list, and it works in a shop with no signal."
              action={{ label: 'Start a list', icon: 'add', onPress: addList }}
            />
          </LoadGate>
        }
      />
    </Screen>
  );
}
