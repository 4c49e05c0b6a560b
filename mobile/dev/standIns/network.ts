import type { NetworkService } from '../../src/services/network';

export const browserNetwork: NetworkService = {
  subscribe(listener) {
    const reportConnection = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);
    return () => {
      window.removeEventListener('online', reportConnection);
      window.removeEventListener('offline', reportConnection);
    };
  },
};
