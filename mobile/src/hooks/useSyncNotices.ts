import { useEffect } from 'react';

import { formatCount } from '../lib/text/formatCount';
import { useEngine } from '../store/EngineProvider';
import { describeNotice, type SyncNotice } from '../sync/notices';
import { useEngineValue } from './useEngineValue';
import { useIsForeground } from './useIsForeground';
import { useOpenRecord } from './useOpenRecord';
import { type ToastOptions, useToast } from './useToast';

const MAX_TOAST_COUNT = 3;

/** Shows a toast for each edit that lost a conflict or was refused. Mount it once. */
export function useSyncNotices(): void {
  const engine = useEngine();
  const showToast = useToast();
  const openRecord = useOpenRecord();
  const isForeground = useIsForeground();
  // Waiting for the end of a flush turns a run of refusals into one summary.
  const hasNotices = useEngineValue(() => engine.getNotices().length > 0 && !engine.isFlushing());

  useEffect(() => {
    if (!hasNotices || !isForeground) return;
    const members = engine.getMembers();

    function buildToast(notice: SyncNotice): ToastOptions {
      const message = describeNotice(notice, members, engine.getUser()?.id);
      if (notice.kind !== 'conflict') return { message, tone: 'error' };
      return {
        message,
        member: members.find(({ id }) => id === notice.changedBy),
        action: { label: 'View', onPress: () => openRecord(notice.recordType, notice.id) },
      };
    }

    const allToasts = engine.takeNotices().map(buildToast);
    const toasts = [...new Map(allToasts.map((toast) => [toast.message, toast])).values()];
    toasts.slice(0, MAX_TOAST_COUNT).forEach((toast) => showToast(toast));
    if (toasts.length > MAX_TOAST_COUNT) {
      const remainder = formatCount(toasts.length - MAX_TOAST_COUNT, 'more change');
      showToast({ message: `${remainder} couldn’t be saved.`, tone: 'error' });
    }
  }, [engine, hasNotices, isForeground, openRecord, showToast]);
}
