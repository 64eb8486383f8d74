// What browsers have, and neither Hermes 250829098 nor the polyfills of React Native 0.86 and Expo 57 supply.

export const missingStaticMembers = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
export const missingMethods = [
  'formatRange',
  'formatToParts',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
];
export const missingGlobals = [
  'BroadcastChannel',
  'crypto',
  'document',
  'FinalizationRegistry',
  'history',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'sessionStorage',
  'Temporal',
  'Worker',
];
