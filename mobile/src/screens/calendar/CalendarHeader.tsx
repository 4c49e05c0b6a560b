import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { RoundButton } from '../../components/RoundButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { TabHeader } from '../../components/TabHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { CalendarPosition } from '../../hooks/useCalendarPosition';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getLocalDate, type EpochDay } from '../../lib/calendar/epochDays';
import { sizes, spacing } from '../../theme';
import { FilterButton } from './FilterButton';
import { FilterSheet } from './FilterSheet';
import { MonthPicker } from './MonthPicker';

const VIEW_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'agenda', label: 'Agenda' },
] as const;

interface Props extends Pick<
  CalendarPosition,
  'view' | 'selectedDay' | 'today' | 'showDay' | 'showView'
> {
  onAddEvent: () => void;
}

export const CalendarHeader = memo(function CalendarHeader({
  view,
  selectedDay,
  today,
  showDay,
  showView,
  onAddEvent,
}: Props): ReactNode {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const [openSheet, setOpenSheet] = useState<'monthPicker' | 'filter'>();
  const selectedDate = getLocalDate(selectedDay);

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function selectDay(day: EpochDay): void {
    closeSheet();
    showDay(day);
  }

  const title = (
    <Touchable
      aria-label={`${format(selectedDate, 'MMMM y')}, choose month`}
      onPress={() => setOpenSheet('monthPicker')}
      style={styles.title}
    >
      <Text variant="tabTitle" isInGrid>
        {format(selectedDate, isNarrow ? 'MMM' : 'MMMM')}
      </Text>
      <Text variant="tabTitle" weight="regular" tone="secondary" isInGrid>
        {selectedDate.getFullYear()}
      </Text>
      <View style={styles.chevron}>
        <Icon name="chevron-down" size={17} />
      </View>
    </Touchable>
  );
  const actions = (
    <>
      <RoundButton icon="search" label="Search" onPress={() => navigation.navigate('Search')} />
      <RoundButton icon="add" label="New event" isPrimary onPress={onAddEvent} />
    </>
  );

  return (
    <>
      <TabHeader title={title} actions={actions}>
        <View style={styles.controls}>
          <SegmentedControl
            label="Calendar view"
            options={VIEW_OPTIONS}
            value={view}
            onChange={showView}
            style={styles.views}
          />
          <FilterButton maxAvatarCount={isNarrow ? 3 : 4} onPress={() => setOpenSheet('filter')} />
        </View>
      </TabHeader>
      <Sheet
        title="Go to month"
        closeLabel="Cancel"
        isOpen={openSheet === 'monthPicker'}
        onClose={closeSheet}
      >
        <MonthPicker selectedDay={selectedDay} today={today} onSelect={selectDay} />
      </Sheet>
      <FilterSheet isOpen={openSheet === 'filter'} onClose={closeSheet} />
    </>
  );
});

const styles = StyleSheet.create({
  title: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  chevron: { marginTop: 6 },
  controls: { flexDirection: 'row', gap: spacing.sm },
  views: { flex: 1 },
});
