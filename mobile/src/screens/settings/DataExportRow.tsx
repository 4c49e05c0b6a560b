import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { StorageError } from '../../api/errors';
import { unwrapResponse } from '../../api/unwrapResponse';
import { ActionRow } from '../../components/ActionRow';
import { useServices } from '../../hooks/useServices';
import { buildErrorToast, useToast } from '../../hooks/useToast';
import { useEngine } from '../../store/EngineProvider';

export function DataExportRow(): ReactNode {
  const engine = useEngine();
  const { sharing } = useServices();
  const showToast = useToast();

  async function exportData(): Promise<void> {
    // Queued edits are sent first, so that the export contains them.
    await engine.synchronize();
    const data = await unwrapResponse(engine.api.GET('/me/export'));
    const name = `kinweek-${format(new Date(), 'yyyy-MM-dd')}.json`;
    const isExported = await sharing
      .exportFile({ name, mimeType: 'application/json', content: JSON.stringify(data, null, 2) })
      .catch((cause: unknown) => {
        throw new StorageError(`Writing ${name} failed`, { cause });
      });
    if (isExported) showToast({ message: `Exported as ${name}` });
  }

  const { mutate: startExport, isPending } = useMutation({
    mutationFn: exportData,
    onError: (error) => showToast(buildErrorToast(error)),
  });

  return (
    <ActionRow
      title="Export my data"
      icon="download-outline"
      isPending={isPending}
      onPress={() => startExport()}
    />
  );
}
