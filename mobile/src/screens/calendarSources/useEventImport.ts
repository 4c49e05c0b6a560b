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

export interface EventImport {
  /** The events that are not in the calendar yet. It does not change during a run. */
  newEvents: ImportedEvent[];
  /** Undefined unless an import is running. */
  importedCount: number | undefined;
  errorMessage: string | undefined;
  startImport(visibility: CalendarEvent['visibility']): Promise<void>;
  /** Stops after the current batch. */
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

  async function startImport(visibility: CalendarEvent['visibility']): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setErrorMessage(undefined);
    setImportedCount(0);
    try {
      const { creates, seriesEdits } = planEventImport(events, engine.getRecords('events'), {
        visibility,
        createId: randomUUID,
      });
      await engine.saveEdits(seriesEdits);
      await engine.importEvents(creates, setImportedCount, controller.signal);
      if (!controller.signal.aborted) {
        showToast({ message: `Imported ${formatCount(creates.length, 'event')}` });
        if (navigation.isFocused()) {
          navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true });
          return;
        }
      }
    } catch (error) {
      const message = `The import stopped. ${getErrorMessage(error)}`;
      setErrorMessage(message);
      if (!navigation.isFocused()) showToast({ message, tone: 'error' });
    }
    setImportedCount(undefined);
    setNewEvents(findNewEvents());
  }

  return {
    newEvents,
    importedCount,
    errorMessage,
    startImport,
    stopImport: () => controllerRef.current?.abort(),
  };
}
