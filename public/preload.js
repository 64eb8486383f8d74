// The main thread is idle while the browser reads and compiles the app's bundle. This script uses that time to
// initialise the browser services that the first screen needs. The app does not depend on any result of it.

new Worker('/preloadIntl.js');

/** Decodes the fonts at `urls` and builds their shaping tables. Both are cached for every font face with that URL. */
async function prepareFonts(urls) {
  const fontFaces = await Promise.all(
    urls.map((url, index) => new FontFace(`preload-${index}`, `url("${url}")`).load()),
  );
  const samples = document.createElement('div');
  for (const fontFace of fontFaces) {
    document.fonts.add(fontFace);
    const sample = samples.appendChild(document.createElement('div'));
    sample.textContent = 'Sample · 1';
    sample.style.fontFamily = fontFace.family;
  }
  document.body.append(samples);
  samples.getBoundingClientRect();
  samples.remove();
}

void Promise.allSettled([
  prepareFonts([...document.querySelectorAll('link[as="font"]')].map(({ href }) => href)),
]);

// The origin's stored data, which the first read copies from another process.
localStorage.key(0);
