import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/Avatar';
import { CalendarTile } from '../../components/CalendarTile';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useCalendarFilter } from '../../hooks/useCalendarFilter';
import { useMembers } from '../../hooks/useFamily';
import { useRecords } from '../../hooks/useRecords';
import { BIRTHDAYS_FILTER_ID, TASKS_FILTER_ID } from '../../lib/calendar/filterContent';
import { sortByText } from '../../lib/text/sortByText';

const LEADING_SIZE = 30;

interface Props {
  isOpen: boolean;
  onClose: () => void;
}

export function FilterSheet({ isOpen, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const members = useMembers();
  const feeds = sortByText(useRecords('calendarFeeds'), (feed) => feed.name);
  const { hiddenIds, toggleId } = useCalendarFilter();

  function renderSwitch(id: string, title: string, leading: ReactNode): ReactNode {
    return (
      <SwitchRow
        key={id}
        title={title}
        leading={leading}
        value={!hiddenIds.has(id)}
        onChange={() => toggleId(id)}
      />
    );
  }

  function openCalendarSources(): void {
    onClose();
    navigation.navigate('CalendarSources');
  }

  return (
    <Sheet title="Show on the calendar" isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        {members.map((member) =>
          renderSwitch(
            member.id,
            member.displayName,
            <Avatar member={member} size={LEADING_SIZE} />,
          ),
        )}
      </RowGroup>
      <SectionLabel title="Also show" />
      <RowGroup>
        {renderSwitch(TASKS_FILTER_ID, 'Tasks', <IconTile icon="checkmark-circle" tone="tasks" />)}
        {renderSwitch(BIRTHDAYS_FILTER_ID, 'Birthdays', <IconTile icon="gift" tone="birthdays" />)}
        {feeds.map((feed) =>
          renderSwitch(
            feed.id,
            feed.name,
            <CalendarTile icon="link" colour={feed.colour} size={LEADING_SIZE} />,
          ),
        )}
        <Row
          title="Import and subscribe"
          subtitle="Bring in your other calendars"
          leading={<IconTile icon="add" />}
          accessory="chevron"
          onPress={openCalendarSources}
        />
      </RowGroup>
    </Sheet>
  );
}
