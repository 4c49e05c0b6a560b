import { useNavigation } from '@react-navigation/native';

import type { Birthday } from '../../api/types';
import { getDeleteActionProps } from '../../components/SwipeToDelete';
import type { TouchableProps } from '../../components/Touchable';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import {
  describeAge,
  describeCountdown,
  getUpcomingBirthday,
  type UpcomingBirthday,
} from '../../lib/birthdays/upcomingBirthdays';
import { joinLabelParts } from '../../lib/text/joinLabelParts';
import { useDeleteBirthday } from './useDeleteBirthday';

export interface BirthdayItemProps {
  birthday: Birthday;
  giftSummary: string | undefined;
}

interface BirthdayButton extends UpcomingBirthday {
  buttonProps: TouchableProps;
  requestDelete: () => void;
}

/** The behaviour that a birthday's row and its featured card have in common. */
export function useBirthdayButton({ birthday, giftSummary }: BirthdayItemProps): BirthdayButton {
  const navigation = useNavigation();
  const { formatDayMonth } = useFormats();
  const deleteBirthday = useDeleteBirthday();
  const upcoming = getUpcomingBirthday(birthday, useToday());

  const requestDelete = (): Promise<void> => deleteBirthday(birthday);
  const labelParts = [
    birthday.name,
    formatDayMonth(upcoming.date),
    describeAge(upcoming.age),
    describeCountdown(upcoming.daysUntil),
    giftSummary,
    !birthday.shared && 'Only you',
  ];

  return {
    ...upcoming,
    requestDelete,
    buttonProps: {
      'aria-label': joinLabelParts(labelParts),
      onPress: () => navigation.navigate('BirthdayDetail', { birthdayId: birthday.id }),
      ...getDeleteActionProps(requestDelete),
    },
  };
}
