/** Installs the service worker that the build writes. Browsers offer one only on HTTPS and localhost. */
export function keepAppForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // It fails when the page was itself opened offline, and the installed worker then carries on.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
