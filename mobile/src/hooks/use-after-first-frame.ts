import { useDeferredValue } from 'react';

/** False for a screen's first frame, so that a tap is answered before its heavy parts are drawn. */
export const useAfterFirstFrame = () => useDeferredValue(true, false);
