import { expect, test } from 'vitest';

import { parseCoordinates } from './coordinates';

test.each(['51.4545, -2.5879', ' 51.4545,-2.5879 ', '51.4545 -2.5879', '(51.4545; -2.5879)'])(
  'parses %j',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 51.4545, lng: -2.5879 });
  },
);

test.each(['', '51,45', '51.45', '91.0, 0.0', '51.4, 181.0', '51.4, -2.5, 17.0', 'Bristol'])(
  'refuses %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
