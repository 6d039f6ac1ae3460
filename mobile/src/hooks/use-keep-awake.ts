import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'station-board';

// A browser refuses on plain HTTP or low battery. The board works all the same.
const ignore = () => undefined;

export function useKeepAwake() {
  useEffect(() => {
    const keep = () => void activateKeepAwakeAsync(TAG).catch(ignore);
    keep();
    // A browser lets go of the lock whenever the page is hidden.
    const wakes = AppState.addEventListener('change', (state) => state === 'active' && keep());
    return () => {
      wakes.remove();
      deactivateKeepAwake(TAG).catch(ignore);
    };
  }, []);
}
