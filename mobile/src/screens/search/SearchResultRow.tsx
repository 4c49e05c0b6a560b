import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { CardSegment } from '../../components/CardSegment';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMember } from '../../hooks/useFamily';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useOpenOccurrence } from '../../hooks/useOpenOccurrence';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useRecord } from '../../hooks/useRecords';
import { getListIcon } from '../../lib/lists/listIcons';
import { describeResult } from '../../lib/search/describeResult';
import type { SearchResult } from '../../lib/search/searchIndex';
import { getMatchExcerpt, splitByMatches } from '../../lib/search/splitByMatches';
import { joinLabelParts } from '../../lib/text/joinLabelParts';
import { spacing } from '../../theme';
import { HighlightedText } from './HighlightedText';

const TILES = {
  events: { icon: 'calendar', tone: 'calendar' },
  tasks: { icon: 'ellipse-outline', tone: 'tasks' },
  lists: { icon: 'cart', tone: 'lists' },
  listItems: { icon: 'pricetag', tone: 'lists' },
  birthdays: { icon: 'gift', tone: 'birthdays' },
} as const;

function getIcon({ recordType, record }: SearchResult): IconName {
  if (recordType === 'lists') return getListIcon(record.icon);
  if (recordType === 'tasks' && record.status === 'done') return 'checkmark-circle';
  return TILES[recordType].icon;
}

interface Props {
  result: SearchResult;
  terms: readonly string[];
  isFirst: boolean;
  isLast: boolean;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  terms,
  isFirst,
  isLast,
}: Props): ReactNode {
  const openOccurrence = useOpenOccurrence();
  const openRecord = useOpenRecord();
  const formats = useFormats();
  const now = useNow();
  const list = useRecord(
    'lists',
    result.recordType === 'listItems' ? result.record.listId : undefined,
  );
  const { title, subtitle, detail = '', memberId } = describeResult(result, { now, formats, list });
  const member = useMember(memberId);

  const { tone } = TILES[result.recordType];
  const excerpt = getMatchExcerpt(detail, terms);

  function openResult(): void {
    Keyboard.dismiss();
    if (result.recordType === 'events') openOccurrence(result.record, result.occurrence.start);
    else openRecord(result.recordType, result.record.id);
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={joinLabelParts([title, subtitle, member?.displayName])}
        onPress={openResult}
        style={styles.row}
      >
        <IconTile icon={getIcon(result)} tone={tone} size={36} />
        <View style={styles.labels}>
          <HighlightedText segments={splitByMatches(title, terms)} variant="row" matchTone={tone} />
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
          {excerpt.length > 0 && (
            <HighlightedText
              segments={excerpt}
              variant="secondary"
              matchTone={tone}
              numberOfLines={1}
            />
          )}
        </View>
        {member && <Avatar member={member} />}
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.sm + 2,
  },
  labels: { flex: 1 },
});
