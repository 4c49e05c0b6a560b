import { minutesInDay } from 'date-fns/constants';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, {
  clamp,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useFeedStore } from '../../../hooks/useFeedStore';
import { useToday } from '../../../hooks/useToday';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { getLocalDay, getMinuteOfDay } from '../../../lib/calendar/epochDays';
import type { WeekColumn } from '../../../lib/calendar/weekLayout';
import { HourAxis } from './HourAxis';
import { OffscreenMarkers } from './OffscreenMarkers';
import { GridOffsetContext } from './StickyLabel';
import { DAY_HEIGHT, HOUR_AXIS_WIDTH, MINUTE_HEIGHT } from './weekMetrics';

/** The fraction of the visible height that lies above a time that is scrolled to. */
const FOCUS_POSITION = 0.3;

// Rounding the scroll position keeps most scroll events from causing a render.
const SCROLL_STEP_MINUTES = 15;

interface Props extends PropsWithChildren {
  /** The days of the week that is in view. */
  columns: WeekColumn[];
  columnWidth: number;
}

/** Scrolls the hour axis and the week pages (`children`) vertically. It opens on the current time. */
export function WeekTimeGrid({ columns, columnWidth, children }: Props): ReactNode {
  const today = getLocalDay(useToday());
  const refreshControl = useRefreshControl(useFeedStore().refreshAllFeeds);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<Animated.ScrollView>(null);
  const scrollOffset = useSharedValue(0);
  const [height, setHeight] = useState(0);
  const [topMinute, setTopMinute] = useState(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
    const stepCount = Math.round(contentOffset.y / MINUTE_HEIGHT / SCROLL_STEP_MINUTES);
    scheduleOnRN(setTopMinute, stepCount * SCROLL_STEP_MINUTES);
  });

  function scrollToMinute(minute: number, visibleHeight: number, animated: boolean): void {
    const y = minute * MINUTE_HEIGHT - visibleHeight * FOCUS_POSITION;
    scrollViewRef.current?.scrollTo({ y: clamp(y, 0, DAY_HEIGHT - visibleHeight), animated });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (height === 0) scrollToMinute(getMinuteOfDay(new Date()), layout.height, false);
    setHeight(layout.height);
  }

  const bottomMinute = topMinute + height / MINUTE_HEIGHT - SCROLL_STEP_MINUTES;
  const markerProps = {
    columns,
    columnWidth,
    onPress: (minute: number) => scrollToMinute(minute, height, !isMotionReduced),
  };

  return (
    <View onLayout={handleLayout} style={[styles.container, height === 0 && styles.unmeasured]}>
      <Animated.ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        refreshControl={refreshControl}
        showsVerticalScrollIndicator={false}
      >
        <View style={styles.grid}>
          <HourAxis hasCurrentTime={columns.some(({ day }) => day === today)} />
          <View style={styles.pages}>
            <GridOffsetContext value={scrollOffset}>{children}</GridOffsetContext>
          </View>
        </View>
      </Animated.ScrollView>
      <OffscreenMarkers
        {...markerProps}
        edge="top"
        hiddenMinutes={{ startMinute: 0, endMinute: topMinute }}
      />
      <OffscreenMarkers
        {...markerProps}
        edge="bottom"
        hiddenMinutes={{ startMinute: bottomMinute, endMinute: minutesInDay }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  unmeasured: { opacity: 0 },
  grid: { height: DAY_HEIGHT },
  pages: { flex: 1, marginLeft: HOUR_AXIS_WIDTH },
});
