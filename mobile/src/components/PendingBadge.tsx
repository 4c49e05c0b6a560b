import type { ReactNode } from 'react';

import type { RecordType } from '../api/types';
import { useIsPending } from '../hooks/useRecords';
import { Badge } from './Badge';

interface Props {
  recordType: RecordType;
  id: string;
}

/** Shows "pending" while the record has an unsent edit. */
export function PendingBadge({ recordType, id }: Props): ReactNode {
  const isPending = useIsPending(recordType, id);
  return isPending && <Badge label="pending" icon="cloud-upload-outline" tone="secondary" />;
}
