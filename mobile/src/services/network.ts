import NetInfo from '@react-native-community/netinfo';

export interface NetworkService {
  /** Calls `listener` whenever the connection changes. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createDeviceNetwork(apiUrl: string): NetworkService {
  // The default probe address belongs to Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'GET' });
  return {
    subscribe(listener) {
      let lastConnection: string | undefined;
      return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
        // NetInfo also reports changes of details such as the signal strength.
        const connection = [type, isConnected, isInternetReachable].join();
        if (connection !== lastConnection) listener(isConnected !== false);
        lastConnection = connection;
      });
    },
  };
}
