import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports the connection now and on each change; returns the way to stop. */
export function watchConnection(onChange: (isConnected: boolean) => void): () => void {
  const report = (state: NetworkState): void => onChange(state.isConnected !== false);
  // Where the device cannot tell, a failed request still shows that we are offline.
  getNetworkStateAsync().then(report, () => undefined);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
