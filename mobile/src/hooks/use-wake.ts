import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls back when the device wakes or finds a network, and when it says that it has lost one. */
export function useWake(onWake: () => void, onNetworkLost: () => void) {
  useEffect(() => {
    let connected: boolean | undefined;
    const wakes = AppState.addEventListener('change', (state) => {
      if (state === 'active') onWake();
    });
    const network = addNetworkStateListener(({ isConnected }) => {
      // Android also reports every change of signal strength.
      if (isConnected === connected) return;
      connected = isConnected;
      if (connected) onWake();
      else onNetworkLost();
    });
    return () => {
      wakes.remove();
      network.remove();
    };
  }, [onWake, onNetworkLost]);
}
