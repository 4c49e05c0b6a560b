import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { UseFormReturn } from 'react-hook-form';

import type { CalendarEvent } from '../../api/types';
import { buildDeleteDialog, useConfirm } from '../../hooks/useConfirm';
import { useEditedRecord } from '../../hooks/useEditedRecord';
import { useCurrentUser, useMembers } from '../../hooks/useFamily';
import { useSaveEdits } from '../../hooks/useSaveEdits';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { EpochDay } from '../../lib/calendar/epochDays';
import { listEditScopes } from '../../lib/events/editScopes';
import type { EditScope, EditTarget } from '../../lib/events/editScopes';
import { getCopyOwnerId, getDraftChanges } from '../../lib/events/eventDraft';
import type { EventDraft } from '../../lib/events/eventDraft';
import {
  planEventCreation,
  planEventDeletion,
  planEventUpdate,
} from '../../lib/events/planEventEdits';
import type { RecordEdit } from '../../lib/records/recordEdit';
import { useEngine } from '../../store/EngineProvider';
import type { EditScopeSheetProps } from './EditScopeSheet';

export interface EventEditorOptions {
  initialDraft: EventDraft;
  /** Undefined for a new event. */
  occurrence?: { eventId: string; day: EpochDay };
}

interface EventEditor {
  form: UseFormReturn<EventDraft>;
  /** Undefined for a new event, and for one that was removed while the editor is open. */
  event: CalendarEvent | undefined;
  newEventId: string;
  scopeSheetProps: EditScopeSheetProps;
  saveEvent: () => Promise<void>;
  deleteEvent: () => Promise<void>;
}

type ScopePrompt = Pick<EditScopeSheetProps, 'action' | 'scopes' | 'isOpen'>;

export function useEventEditor({ initialDraft, occurrence }: EventEditorOptions): EventEditor {
  const engine = useEngine();
  const user = useCurrentUser();
  const members = useMembers();
  const deviceTimeZone = useTimeZone();
  const saveEdits = useSaveEdits();
  const requestConfirmation = useConfirm();
  const form = useForm<EventDraft>({ defaultValues: initialDraft, mode: 'onChange' });
  const { record: event, closeAfter } = useEditedRecord(
    'events',
    occurrence?.eventId,
    form.formState.isDirty,
  );
  const [newEventId] = useState(randomUUID);
  const [prompt, setPrompt] = useState<ScopePrompt>({ action: 'save', scopes: [], isOpen: false });

  function getTarget(scope: EditScope): EditTarget | undefined {
    return (
      event &&
      occurrence && {
        event,
        occurrenceDay: occurrence.day,
        scope,
        events: engine.getRecords('events'),
      }
    );
  }

  function planSave(scope: EditScope): RecordEdit[] {
    const draft = form.getValues();
    const target = getTarget(scope);
    if (target) {
      const changes = getDraftChanges(initialDraft, draft);
      return planEventUpdate({ ...target, changes, deviceTimeZone, newEventId });
    }
    const ownerId = getCopyOwnerId(draft.ownerId, user.id, members);
    return planEventCreation(newEventId, { ...draft, ownerId }, deviceTimeZone);
  }

  function planDeletion(scope: EditScope): RecordEdit[] {
    const target = getTarget(scope);
    return target ? planEventDeletion(target) : [];
  }

  function applyAction(action: ScopePrompt['action'], scope: EditScope = 'single'): Promise<void> {
    return closeAfter(() => saveEdits(action === 'save' ? planSave(scope) : planDeletion(scope)));
  }

  async function submitDraft(draft: EventDraft): Promise<void> {
    const scopes = event ? listEditScopes(event, getDraftChanges(initialDraft, draft)) : [];
    if (scopes.length > 1) setPrompt({ action: 'save', scopes, isOpen: true });
    else await applyAction('save', scopes[0]);
  }

  async function deleteEvent(): Promise<void> {
    if (!event) return;
    const scopes = listEditScopes(event);
    if (scopes.length > 1) {
      setPrompt({ action: 'delete', scopes, isOpen: true });
      return;
    }
    const message = `“${event.title}” will be deleted${event.visibility === 'shared' ? ' for everyone' : ''}.`;
    const isConfirmed = await requestConfirmation(buildDeleteDialog('event', message));
    if (isConfirmed) await applyAction('delete');
  }

  return {
    form,
    event,
    newEventId,
    scopeSheetProps: {
      ...prompt,
      onSelect: (scope) => applyAction(prompt.action, scope),
      onClose: () => setPrompt({ ...prompt, isOpen: false }),
    },
    saveEvent: () => form.handleSubmit(submitDraft)(),
    deleteEvent,
  };
}
