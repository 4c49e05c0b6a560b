import type { ReactNode } from 'react';

import { IconTile } from '../../../components/IconTile';
import { useRecords } from '../../../hooks/useRecords';
import { summarizeGiftPlans } from '../../../lib/birthdays/giftPlan';
import type { BirthdayItem } from '../../../lib/calendar/calendarItems';
import { describeBirthday } from '../../../lib/calendar/describeItems';
import { memoizeByIdentity } from '../../../lib/records/memoizeByIdentity';
import { AgendaRowLayout } from './AgendaRowLayout';
import { AgendaSubtitle } from './AgendaSubtitle';

const getGiftSummaries = memoizeByIdentity(summarizeGiftPlans);

interface Props {
  item: BirthdayItem;
  onPress: () => void;
}

export function AgendaBirthdayRow({ item, onPress }: Props): ReactNode {
  const { id, name } = item.record;
  const giftSummary = getGiftSummaries(useRecords('giftIdeas')).get(id);

  return (
    <AgendaRowLayout
      onPress={onPress}
      leading={<IconTile icon="gift" size={34} tone="birthdays" />}
      title={item.age ? describeBirthday(item) : name}
      subtitle={<AgendaSubtitle text={giftSummary ?? 'Birthday'} recordType="birthdays" id={id} />}
      accessory="chevron"
    />
  );
}
