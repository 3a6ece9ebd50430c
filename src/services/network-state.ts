import * as Network from 'expo-network';

export interface NetworkState {
  getIsOnline(): Promise<boolean>;
  /** Calls `listener` at each change, and returns the function that unsubscribes it. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// An unknown state counts as online, so that a request is attempted. `isInternetReachable` is
// ignored because the API can be on a local network.
function isConnected(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export const deviceNetworkState: NetworkState = {
  getIsOnline: async () => isConnected(await Network.getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
