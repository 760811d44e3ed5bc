import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports whether there is a connection, at once and on each change. Gives a function that stops it. */
export function watchConnection(report: (isOnline: boolean) => void): () => void {
  const pass = ({ isConnected, isInternetReachable }: NetworkState): void =>
    report(isConnected !== false && isInternetReachable !== false);
  getNetworkStateAsync().then(pass, () => report(false));
  const subscription = addNetworkStateListener(pass);
  return () => subscription.remove();
}
