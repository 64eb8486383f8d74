/** Follows a link to `path` inside the loaded app, as the browser's Back and Forward buttons do. */
export function navigateInApp(page, path: string) {
  return page.evaluate(async (url) => {
    // The Content Security Policy allows `eval` during the synchronous part of this call, and zod caches that.
    await new Promise((resolve) => setTimeout(resolve));
    history.replaceState(history.state, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Checks in at the last stop of the route under way, which makes its signature form available. */
export async function checkInAtLastStop(driver) {
  const { items } = await driver.get('/routes/assigned');
  const { id, lat, lng } = items.find((route) => route.status === 'active').stops.at(-1);
  await driver.post(`/stops/${id}/checkin`, { lat, lng, accuracyM: 10 });
}
