import { useEffect, useEffectEvent } from 'react';

/**
 * Guards the ways out that the navigator never hears of in time. The browser asks by itself before
 * the tab is closed or reloaded. Its Back button is undone if `holdBack` says so.
 */
export function useBrowserExits(guarded: boolean, holdBack: () => boolean): void {
  const isHeld = useEffectEvent(holdBack);
  useEffect(() => {
    if (!guarded) return;
    const here = { state: history.state as unknown, url: location.href };
    const onUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    function onBack(event: PopStateEvent) {
      if (!isHeld()) return;
      event.stopImmediatePropagation();
      history.pushState(here.state, '', here.url);
    }
    window.addEventListener('beforeunload', onUnload);
    // Capturing puts this ahead of the router's own listener.
    window.addEventListener('popstate', onBack, true);
    return () => {
      window.removeEventListener('beforeunload', onUnload);
      window.removeEventListener('popstate', onBack, true);
    };
  }, [guarded]);
}
