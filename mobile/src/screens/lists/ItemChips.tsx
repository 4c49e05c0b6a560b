import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import type { ItemPreview } from '../../lib/lists/getItemPreview';
import type { ParsedItem } from '../../lib/lists/parseItemText';
import { formatItem } from '../../lib/lists/quantity';
import { spacing } from '../../theme';

interface Props {
  preview: ItemPreview;
  onAdd: (items: ParsedItem[]) => void;
}

function getPreviewLabel(items: readonly ParsedItem[]): string | undefined {
  if (items.length > 1) return `${items.length} items`;
  const [item] = items;
  return item && item.quantity !== null ? formatItem(item, ' · ') : undefined;
}

/** The parsed text, the text as typed and the suggestions. Each chip adds what it shows. */
export function ItemChips({ preview, onAdd }: Props): ReactNode {
  const { items, literalItem, suggestions } = preview;
  const previewLabel = getPreviewLabel(items);
  if (!previewLabel && !literalItem && suggestions.length === 0) return null;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {previewLabel !== undefined && (
        <Chip
          label={previewLabel}
          aria-label={`Add ${previewLabel}`}
          isHighlighted
          onPress={() => onAdd(items)}
        />
      )}
      {literalItem && <Chip label="Keep as typed" onPress={() => onAdd([literalItem])} />}
      {suggestions.map((item) => (
        <Chip
          key={item.name}
          icon="add"
          label={item.name}
          aria-label={`Add ${item.name}`}
          onPress={() => onAdd([item])}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 2 },
});
