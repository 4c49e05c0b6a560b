import { format } from 'date-fns/format';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTile } from '../../components/DateTile';
import { Icon } from '../../components/Icon';
import { PendingBadge } from '../../components/PendingBadge';
import { Row } from '../../components/Row';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Text } from '../../components/Text';
import { useWindow } from '../../hooks/useWindow';
import { describeAge, describeCountdown } from '../../lib/birthdays/upcomingBirthdays';
import { DAYS_PER_WEEK } from '../../lib/calendar/epochDays';
import { joinDetails } from '../../lib/text/joinDetails';
import { spacing } from '../../theme';
import { useBirthdayButton, type BirthdayItemProps } from './useBirthdayButton';

// Below this window width, at a font scale of 1, the countdown moves under the name.
const MIN_WIDTH_FOR_TRAILING_COUNTDOWN = 350;

export const BirthdayRow = memo(function BirthdayRow(props: BirthdayItemProps): ReactNode {
  const { birthday, date, age, daysUntil, buttonProps, requestDelete } = useBirthdayButton(props);
  const { width, fontScale } = useWindow();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_COUNTDOWN;
  const isSoon = daysUntil <= DAYS_PER_WEEK;
  const countdown = describeCountdown(daysUntil);
  const details = [describeAge(age) ?? format(date, 'EEEE'), isNarrow ? countdown : undefined];

  return (
    <SwipeToDelete recordId={birthday.id} onDelete={requestDelete}>
      <Row
        {...buttonProps}
        title={birthday.name}
        leading={<DateTile date={date} />}
        subtitle={
          <View style={styles.details}>
            <Text variant="secondary">{joinDetails(details)}</Text>
            {props.giftSummary && (
              <View style={styles.iconLabel}>
                <Icon name="gift" size={12} />
                <Text variant="secondary">{props.giftSummary}</Text>
              </View>
            )}
            {!birthday.shared && (
              <View style={styles.iconLabel}>
                <Icon name="lock-closed" size={12} />
                <Text variant="secondary">Only you</Text>
              </View>
            )}
            <PendingBadge recordType="birthdays" id={birthday.id} />
          </View>
        }
        trailing={
          !isNarrow && (
            <Text tone={isSoon ? 'accent' : 'secondary'} weight={isSoon ? 'medium' : 'regular'}>
              {countdown}
            </Text>
          )
        }
        accessory="chevron"
        style={styles.row}
      />
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm + 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  iconLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
