import type { WakeLock } from '../src/api/display/WakeLock';

export function createBrowserWakeLock(): WakeLock {
  let isEnabled = false;
  let sentinel: Promise<WakeLockSentinel | null> | null = null;

  function updateLock() {
    void sentinel?.then(lock => lock?.release());
    // A browser may lack the API or refuse, as in battery saver; the screen then sleeps as usual.
    sentinel =
      isEnabled && !document.hidden
        ? navigator.wakeLock?.request('screen').catch(() => null)
        : null;
  }

  // The browser releases the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', updateLock);
  return {
    setEnabled(enabled) {
      isEnabled = enabled;
      updateLock();
    },
  };
}
