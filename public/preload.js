// The main thread is idle while the browser reads and compiles the app's bundle. This script uses that time to
// initialise the browser services that the first screen needs. The app does not depend on any result of it.

/** Decodes the font at `url` and builds its shaping tables. Both are cached for every font face with that URL. */
async function prepareFont(url, family) {
  const fontFace = await new FontFace(family, `url("${url}")`).load();
  const sample = document.createElement('div');
  sample.textContent = 'Sample · 1';
  sample.style.fontFamily = family;
  document.fonts.add(fontFace);
  document.body.append(sample);
  sample.getBoundingClientRect();
  sample.remove();
}

void Promise.allSettled(
  [...document.querySelectorAll('link[as="font"]')].map(({ href }, index) =>
    prepareFont(href, `preload-${index}`),
  ),
);

// The collator, with which the router sorts its routes.
'a'.localeCompare('·');
// The device's time zone.
new Date().getTimezoneOffset();
// The origin's stored data, which the first read copies from another process.
localStorage.key(0);
