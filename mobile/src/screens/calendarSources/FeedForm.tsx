import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import type { CalendarFeed } from '../../api/types';
import { Banner } from '../../components/Banner';
import { ColourPicker, getDefaultColour } from '../../components/ColourPicker';
import { DeletedRecordBanner } from '../../components/DeletedRecordBanner';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useConfirm } from '../../hooks/useConfirm';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useMembers } from '../../hooks/useFamily';
import { useRecords } from '../../hooks/useRecords';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { getFeedUrlError, parseFeedUrl } from '../../lib/ics/feedUrl';
import { pickChangedFields } from '../../lib/records/pickChangedFields';
import type { RecordEdit } from '../../lib/records/recordEdit';
import { MAX_LENGTHS } from '../../lib/text/textLimits';
import { truncateText } from '../../lib/text/truncateText';
import { FeedCheckBanner } from './FeedCheckBanner';
import { FeedStatusCard } from './FeedStatusCard';

type FeedValues = Pick<CalendarFeed, 'url' | 'name' | 'colour'>;

/** `initialFeed` is undefined for a new subscription. */
export function FeedForm({ initialFeed }: { initialFeed: CalendarFeed | undefined }): ReactNode {
  const feeds = useRecords('calendarFeeds');
  const members = useMembers();
  const saveEdits = useSaveEdits();
  const requestConfirmation = useConfirm();
  const [initialValues] = useState<FeedValues>(() => ({
    url: initialFeed?.url ?? '',
    name: initialFeed?.name ?? '',
    colour: initialFeed?.colour ?? getDefaultColour([...members, ...feeds]),
  }));
  const { control, formState, getValues, handleSubmit, setFocus, setValue } = useForm({
    defaultValues: initialValues,
  });
  const { record: feed, closeAfter } = useEditedRecord(
    'calendarFeeds',
    initialFeed?.id,
    formState.isDirty,
  );
  const url = parseFeedUrl(useWatch({ control, name: 'url' }));
  // A link is checked only once it is complete, so that no request goes to a half-typed host.
  const [completedUrl, setCompletedUrl] = useState<string>();
  const otherUrls = feeds.filter(({ id }) => id !== feed?.id).map((other) => other.url);

  function suggestName(name: string): void {
    if (getValues('name') !== '') return;
    setValue('name', truncateText(name, MAX_LENGTHS.CalendarFeed.name), { shouldValidate: true });
  }

  async function saveFeed(values: FeedValues): Promise<void> {
    const fields = { url: url ?? values.url, name: values.name.trim(), colour: values.colour };
    const edit: RecordEdit = feed
      ? {
          action: 'update',
          recordType: 'calendarFeeds',
          id: feed.id,
          fields: pickChangedFields(initialValues, fields),
        }
      : { action: 'create', recordType: 'calendarFeeds', id: randomUUID(), fields };
    await closeAfter(() => saveEdits([edit]));
  }

  async function deleteFeed({ id, name }: CalendarFeed): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Unsubscribe from ${name}?`,
      message: 'Its events will leave the calendar for everyone in your family.',
      confirmLabel: 'Unsubscribe',
      isDestructive: true,
    });
    if (isConfirmed) {
      await closeAfter(() => saveEdits([{ action: 'delete', recordType: 'calendarFeeds', id }]));
    }
  }

  function renderLinkStatus(): ReactNode {
    if (feed && url === parseFeedUrl(feed.url)) return <FeedStatusCard feed={feed} />;
    if (url && url === completedUrl) return <FeedCheckBanner url={url} onNameFound={suggestName} />;
    return (
      <Banner
        icon="information-circle"
        message="Copy the “Subscribe” or “iCal” link from the school’s or club’s website."
      />
    );
  }

  return (
    <EditorScreen
      title={initialFeed ? 'Edit calendar' : 'Subscribe'}
      onSave={handleSubmit(saveFeed)}
    >
      {initialFeed && !feed && <DeletedRecordBanner noun="calendar" />}
      <FormTextField
        control={control}
        name="url"
        label="Calendar link"
        placeholder="https:// or webcal://"
        icon="link"
        requiredMessage="Paste the calendar’s link."
        maxLength={MAX_LENGTHS.CalendarFeed.url}
        getError={(text) => getFeedUrlError(text, otherUrls)}
        isBoxed
        autoFocus={!initialFeed}
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
        onBlur={() => setCompletedUrl(url)}
      />
      {renderLinkStatus()}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="School, football club…"
        requiredMessage="Give the calendar a name."
        maxLength={MAX_LENGTHS.CalendarFeed.name}
        isBoxed
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="colour"
        render={({ field }) => (
          <ColourPicker
            label="Colour"
            value={field.value}
            onChange={field.onChange}
            otherMembers={members}
          />
        )}
      />
      {feed && (
        <RowGroup>
          <Row
            title="Unsubscribe"
            icon="trash-outline"
            tone="error"
            onPress={() => deleteFeed(feed)}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}
