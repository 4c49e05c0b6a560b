import type { ListItem } from '../../api/types';
import { groupByKey } from '../records/groupByKey';
import { memoizeByIdentity } from '../records/memoizeByIdentity';

/** Returns `items` by list id. Screens that pass the same array share one pass over it. */
export const groupItemsByList = memoizeByIdentity(
  (items: readonly ListItem[]): ReadonlyMap<string, readonly ListItem[]> =>
    groupByKey(items, (item) => item.listId),
);
