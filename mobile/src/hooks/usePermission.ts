import { useCallback, useEffect, useState } from 'react';

import type { PermissionService, PermissionStatus } from '../services/permission';
import { useForegroundEffect } from './useForegroundEffect';

interface Permission {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

/** Reads the status again when the user returns from the system settings. */
export function usePermission(service: PermissionService): Permission {
  const [status, setStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback(() => {
    service.getPermission().then(setStatus, () => setStatus('denied'));
  }, [service]);
  useEffect(refreshStatus, [refreshStatus]);
  useForegroundEffect(refreshStatus);

  function requestPermission(): void {
    // iOS can report a refusal as an error.
    service.requestPermission().then(setStatus, refreshStatus);
  }

  return { status, requestPermission };
}
