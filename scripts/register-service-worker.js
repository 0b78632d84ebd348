// A release that was downloaded during the last visit takes over now, before anything has been typed.
window.addEventListener('load', async () => {
  const registration = await navigator.serviceWorker?.register('/sw.js');
  if (!registration?.waiting) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => window.location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
});
