/** Keeps whoever awaits `passed` waiting for as long as it is shut. */
export function gate(start: 'open' | 'shut' = 'open') {
  let opened = Promise.resolve();
  let letThrough: (() => void) | undefined;

  function shut() {
    if (!letThrough) opened = new Promise((resolve) => (letThrough = resolve));
  }

  function open() {
    letThrough?.();
    letThrough = undefined;
  }

  if (start === 'shut') shut();
  return { shut, open, passed: () => opened };
}
