import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { CalendarEvent } from '../../api/types';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { OptionRow } from '../../components/OptionRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { SectionedList } from '../../components/SectionedList';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import {
  buildPreviewRows,
  type PreviewRow,
  type PreviewSection,
} from '../../lib/ics/buildPreviewRows';
import type { ParsedCalendar } from '../../lib/ics/importedEvent';
import { formatCount } from '../../lib/text/formatCount';
import type { Tone } from '../../theme';
import { EventImportBar } from './EventImportBar';
import { ImportSummary } from './ImportSummary';
import { useEventImport } from './useEventImport';

const SECTIONS: Record<PreviewSection, { title: string; icon: IconName; tone: Tone }> = {
  upcoming: { title: 'Coming up first', icon: 'calendar-clear', tone: 'accent' },
  private: { title: 'Marked private', icon: 'lock-closed', tone: 'secondary' },
  skipped: { title: 'Can’t be imported', icon: 'alert-circle', tone: 'warning' },
  expanded: { title: 'Added as single events', icon: 'repeat', tone: 'secondary' },
  shortened: { title: 'Shortened', icon: 'cut', tone: 'secondary' },
};

const VISIBILITY_OPTIONS = [
  {
    value: 'personal',
    icon: 'lock-closed-outline',
    title: 'Personal',
    subtitle: 'Only you will see them',
  },
  {
    value: 'shared',
    icon: 'people-outline',
    title: 'Shared',
    subtitle: 'Your family will see them',
  },
] as const;

function renderRow({ item: row }: { item: PreviewRow }): ReactElement {
  const { title, icon, tone } = SECTIONS[row.section];
  if (row.type === 'heading') {
    return (
      <SectionLabel title={title} detail={row.section === 'upcoming' ? undefined : row.count} />
    );
  }
  return (
    <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
      <Row
        accessible
        leading={<IconTile icon={icon} tone={tone} />}
        title={row.title}
        subtitle={row.detail}
      />
    </CardSegment>
  );
}

interface Props {
  calendar: ParsedCalendar;
  changeSourceLabel: string;
  onChangeSource: () => void;
}

export function ImportPreview({ calendar, changeSourceLabel, onChangeSource }: Props): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const contentPadding = useContentPadding();
  // An existing calendar may hold private plans, so sharing it is an explicit choice.
  const [visibility, setVisibility] = useState<CalendarEvent['visibility']>('personal');
  const eventImport = useEventImport(calendar.events);
  const { newEvents, importedCount, startImport } = eventImport;
  const rows = useMemo(
    () => buildPreviewRows(calendar, newEvents, today, formats),
    [calendar, newEvents, today, formats],
  );

  function renderHeader(): ReactElement {
    const action = { label: changeSourceLabel, onPress: onChangeSource };
    if (calendar.events.length === 0) {
      return (
        <EmptyState
          icon="search"
          title="No events to import"
          message={`Kinweek found none in ${calendar.name}.`}
          action={action}
        />
      );
    }
    if (newEvents.length === 0) {
      return (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nothing new to import"
          message={`Kinweek already has the events from ${calendar.name}.`}
          action={action}
        />
      );
    }
    const privateCount = newEvents.filter(({ isPrivate }) => isPrivate).length;
    const sharedSuffix =
      privateCount > 0 ? `, except ${formatCount(privateCount, 'event')} marked private` : '';
    return (
      <>
        <ImportSummary calendar={calendar} newCount={newEvents.length} />
        <SectionLabel title="Import as" />
        <RowGroup role="radiogroup" aria-label="Import as">
          {VISIBILITY_OPTIONS.map(({ value, subtitle, ...option }) => (
            <OptionRow
              key={value}
              {...option}
              subtitle={value === 'shared' ? subtitle + sharedSuffix : subtitle}
              isSelected={value === visibility}
              disabled={importedCount !== undefined}
              onPress={() => setVisibility(value)}
            />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <>
      <SectionedList
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        ListHeaderComponent={renderHeader()}
        contentContainerStyle={contentPadding}
      />
      {newEvents.length > 0 && (
        <EventImportBar eventImport={eventImport} onStart={() => startImport(visibility)} />
      )}
    </>
  );
}
