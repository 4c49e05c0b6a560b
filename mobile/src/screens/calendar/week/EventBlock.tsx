import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { describeTimesOnDay } from '../../../lib/calendar/describeItems';
import type { EpochDay } from '../../../lib/calendar/epochDays';
import type { TimeBlock } from '../../../lib/calendar/timeGridLayout';
import { wrapTitle } from '../../../lib/calendar/wrapTitle';
import { radii, textStyles, usePalette } from '../../../theme';
import { ClippedTitle } from '../ClippedTitle';
import { ItemIcon } from '../ItemIcon';
import { useItemTint } from '../useItemTint';
import { StickyLabel } from './StickyLabel';
import { getBlockFrame, HOUR_HEIGHT } from './weekMetrics';

const STRIPE_WIDTH = 2;
const TEXT_INSET = 4;
const MIN_WIDTH_FOR_ICON = 18;
const ICON_AND_PADDING_HEIGHT = 16;

interface Props {
  block: TimeBlock;
  day: EpochDay;
  dateLabel: string;
  dayWidth: number;
  onPress: () => void;
}

export function EventBlock({ block, day, dateLabel, dayWidth, onPress }: Props): ReactNode {
  const { item } = block;
  const palette = usePalette();
  const tint = useItemTint(item);
  const formats = useFormats();
  const frame = getBlockFrame(block, dayWidth);
  const { fontSize, lineHeight } = textStyles.chip;
  const maxLineCount = Math.floor((frame.height - ICON_AND_PADDING_HEIGHT) / lineHeight);
  const lines = wrapTitle(item.record.title, (frame.width - TEXT_INSET) / fontSize, maxLineCount);
  const spareHeight = frame.height - ICON_AND_PADDING_HEIGHT - lines.length * lineHeight;
  const label = (
    <>
      <ClippedTitle lines={lines} colour={tint.text} />
      {frame.width >= MIN_WIDTH_FOR_ICON && <ItemIcon item={item} colour={tint.text} />}
    </>
  );

  return (
    <Touchable
      aria-label={`${item.record.title}, ${dateLabel}, ${describeTimesOnDay(item, day, formats)}`}
      onPress={onPress}
      style={[
        styles.block,
        frame,
        {
          backgroundColor: tint.background,
          borderColor: tint.solid,
          outlineColor: palette.background,
        },
      ]}
    >
      {spareHeight > HOUR_HEIGHT ? (
        <StickyLabel blockTop={frame.top} maxOffset={spareHeight}>
          {label}
        </StickyLabel>
      ) : (
        label
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    alignItems: 'flex-start',
    paddingTop: 2,
    paddingLeft: TEXT_INSET - STRIPE_WIDTH,
    borderLeftWidth: STRIPE_WIDTH,
    borderRadius: radii.chip,
    outlineWidth: 1,
    outlineStyle: 'solid',
    overflow: 'hidden',
  },
});
