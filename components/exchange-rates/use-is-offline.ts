import { useNetworkState } from 'expo-network';

/** False until the platform has reported the network's state. */
export function useIsOffline(): boolean {
  return useNetworkState().isConnected === false;
}
