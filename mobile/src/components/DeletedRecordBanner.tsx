import type { ReactNode } from 'react';

import { Banner } from './Banner';

/** Heads an editor whose record was deleted, or became invisible to the user, after it opened. */
export function DeletedRecordBanner({ noun }: { noun: string }): ReactNode {
  return (
    <Banner
      tone="warning"
      icon="alert-circle"
      message={`This ${noun} was just deleted. Save to add it again.`}
    />
  );
}
