import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Each of these starts another renderer process for every browser context. */
const PRELOADING_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

/** Chromium reads only the last `--disable-features`, so those of Playwright's that matter here are repeated. */
const PLAYWRIGHT_DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const DISABLED_FEATURES = [...PRELOADING_FEATURES, ...PLAYWRIGHT_DISABLED_FEATURES];

export const CHROMIUM_ARGUMENTS = [
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  '--disable-gpu',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

/** For tests only, because they change what a benchmark would measure. */
export const CPU_SAVING_ARGUMENTS = [
  // Most pages close before optimised code repays its compilation. Bytecode is kept for the next page.
  '--js-flags=--max-opt=2 --invocation-count-for-maglev=5000 --no-flush-bytecode --min-semi-space-size=32 --single-threaded-gc',
  // Streaming parses the bundle on every load, even when the process holds its bytecode.
  `--disable-features=${[...DISABLED_FEATURES, 'ScriptStreaming'].join()}`,
  // Stops the animations of Chromium's own tab strip and toolbar.
  '--force-prefers-reduced-motion',
  // A page is laid out and painted at its viewport's size, but only this area is composited in software.
  '--screen-info={100x100}',
  '--disable-audio-output',
];

export function findChromiumPath() {
  const searchPaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || searchPaths.find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  return executablePath;
}
