import {useCallback, useEffect, useState} from 'react';

import type {DevServerClient, DevStatus} from '../devServerClient';

const REFRESH_INTERVAL_MS = 1000;

/** Polls the dev server. `status` is undefined at first, and null while it is unreachable. */
export function useDevStatus(server: DevServerClient) {
  const [status, setStatus] = useState<DevStatus | null>();

  const refreshStatus = useCallback(
    () => server.getStatus().then(setStatus, () => setStatus(null)),
    [server],
  );

  useEffect(() => {
    refreshStatus();
    const timer = setInterval(refreshStatus, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refreshStatus]);

  return {status, refreshStatus};
}
