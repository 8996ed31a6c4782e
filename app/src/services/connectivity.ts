import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityService {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(onChange: (isOffline: boolean) => void): () => void;
}

export function createConnectivityService(): ConnectivityService {
  // NetInfo's reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while it is unknown.
    subscribe: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected === false)),
  };
}
