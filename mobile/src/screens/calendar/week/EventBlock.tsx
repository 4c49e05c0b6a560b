import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import type { BlockPlacement, TimeBlock } from '../../../lib/calendar/timeGridLayout';
import { wrapTitle } from '../../../lib/calendar/wrapTitle';
import { radii, spacing, textStyles, usePalette } from '../../../theme';
import { ItemIcon } from '../ItemIcon';
import { TitleLine } from '../TitleLine';
import { useItemTint } from '../useItemTint';
import { StickyLabel } from './StickyLabel';
import { HOUR_HEIGHT, MINUTE_HEIGHT } from './weekMetrics';

const BLOCK_GAP = 1;
const STRIPE_WIDTH = 2;
const TEXT_INSET = 4;
const ICON_AND_PADDING_HEIGHT = 16;

/** Fractions of the day's width. */
const PLACEMENTS: Record<BlockPlacement, { left: number; width: number; maxLineCount: number }> = {
  full: { left: 0, width: 1, maxLineCount: 4 },
  indented: { left: 0.12, width: 0.88, maxLineCount: 4 },
  left: { left: 0, width: 0.5, maxLineCount: 1 },
  right: { left: 0.5, width: 0.5, maxLineCount: 1 },
};

interface Props {
  block: TimeBlock;
  placement: BlockPlacement;
  groupStartMinute: number;
  dayWidth: number;
  isCrowded: boolean;
}

export function EventBlock({
  block,
  placement,
  groupStartMinute,
  dayWidth,
  isCrowded,
}: Props): ReactNode {
  const { item, startMinute, endMinute, hiddenCount } = block;
  const palette = usePalette();
  const tint = useItemTint(item);
  const { left, width, maxLineCount } = PLACEMENTS[placement];
  const frame = {
    top: (startMinute - groupStartMinute) * MINUTE_HEIGHT + BLOCK_GAP,
    left: left * dayWidth + BLOCK_GAP,
    width: width * dayWidth - BLOCK_GAP,
    height: (endMinute - startMinute) * MINUTE_HEIGHT - BLOCK_GAP,
  };
  const colours = {
    backgroundColor: tint.background,
    borderColor: tint.solid,
    outlineColor: palette.background,
  };

  const { fontSize, lineHeight } = textStyles.chip;
  const titleHeight = frame.height - ICON_AND_PADDING_HEIGHT;
  const lines = wrapTitle(
    item.record.title,
    (frame.width - TEXT_INSET) / fontSize,
    hiddenCount > 0 ? 1 : Math.min(maxLineCount, Math.floor(titleHeight / lineHeight)),
  );
  const spareHeight = titleHeight - lines.length * lineHeight;
  // A sticky label needs an animated view, so with `isCrowded` only long events get one.
  const minStickyHeight = isCrowded ? HOUR_HEIGHT : lineHeight;
  const label = (
    <>
      {lines.map((line, index) => (
        <TitleLine key={index} text={line} colour={tint.text} />
      ))}
      {hiddenCount > 0 ? (
        <Text
          variant="chipDetail"
          weight="semibold"
          isInGrid
          style={[styles.hiddenCount, { backgroundColor: palette.selectedSegment }]}
        >{`+${hiddenCount}`}</Text>
      ) : (
        <ItemIcon item={item} colour={tint.text} />
      )}
    </>
  );

  return (
    <View style={[styles.block, frame, colours]}>
      {spareHeight > minStickyHeight ? (
        <StickyLabel blockTop={startMinute * MINUTE_HEIGHT} maxOffset={spareHeight}>
          {label}
        </StickyLabel>
      ) : (
        label
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    paddingTop: 2,
    paddingLeft: TEXT_INSET - STRIPE_WIDTH,
    borderLeftWidth: STRIPE_WIDTH,
    borderRadius: radii.chip,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  hiddenCount: { alignSelf: 'flex-start', paddingHorizontal: spacing.xs, borderRadius: radii.chip },
});
