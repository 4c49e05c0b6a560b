import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { getErrorMessage } from '../../api/getErrorMessage';
import type { CalendarEvent } from '../../api/types';
import { useToast } from '../../hooks/useToast';
import type { ImportedEvent } from '../../lib/ics/importedEvent';
import { planEventImport, selectNewEvents } from '../../lib/ics/planEventImport';
import { formatCount } from '../../lib/text/formatCount';
import { useEngine } from '../../store/EngineProvider';
import { sortIdsByBucket } from '../../sync/recordCache';

export interface EventImport {
  /** The events that are not in the calendar yet. It does not change during a run. */
  newEvents: ImportedEvent[];
  /** Undefined unless an import is running. */
  importedCount: number | undefined;
  errorMessage: string | undefined;
  startImport(visibility: CalendarEvent['visibility']): Promise<void>;
  /** The batch that is already queued is still sent. */
  stopImport(): void;
}

/** A running import continues if the user leaves the screen. */
export function useEventImport(events: readonly ImportedEvent[]): EventImport {
  const engine = useEngine();
  const navigation = useNavigation();
  const showToast = useToast();
  const findNewEvents = (): ImportedEvent[] => selectNewEvents(events, engine.getRecords('events'));
  const [newEvents, setNewEvents] = useState(findNewEvents);
  const [importedCount, setImportedCount] = useState<number>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController>(null);

  function showRemainingEvents(): void {
    setImportedCount(undefined);
    setNewEvents(findNewEvents());
  }

  async function startImport(visibility: CalendarEvent['visibility']): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportProgress = (count: number): void => {
      if (!signal.aborted) setImportedCount(count);
    };
    const ids = sortIdsByBucket(newEvents.map(() => randomUUID()));
    const { creates, seriesEdits } = planEventImport(events, engine.getRecords('events'), {
      visibility,
      createId: () => ids.pop() ?? randomUUID(),
    });
    setErrorMessage(undefined);
    reportProgress(0);
    try {
      await engine.saveEdits(seriesEdits);
      await engine.importEvents(creates, reportProgress, signal);
      if (signal.aborted) return;
      showToast({ message: `Imported ${formatCount(creates.length, 'event')}` });
      if (navigation.isFocused())
        navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true });
    } catch (error) {
      const message = `The import stopped. ${getErrorMessage(error)}`;
      if (!navigation.isFocused()) showToast({ message, tone: 'error' });
      setErrorMessage(message);
      showRemainingEvents();
    }
  }

  function stopImport(): void {
    controllerRef.current?.abort();
    showRemainingEvents();
  }

  return { newEvents, importedCount, errorMessage, startImport, stopImport };
}
