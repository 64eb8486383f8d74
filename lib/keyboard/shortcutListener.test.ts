import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createShortcutListener } from './shortcutListener';

const BINDINGS = ['/', 'J', 'K', 'N', 'X', 'G O', 'Mod+A', 'Enter', 'ArrowDown', 'Shift+ArrowDown'];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Returns the bindings that ran. A number in `keys` is an additional pause in milliseconds. */
function sendKeys(keys, intervalMs: number) {
  const executedBindings = [];
  const handleKeyDown = createShortcutListener((binding) =>
    BINDINGS.includes(binding) ? () => executedBindings.push(binding) : undefined,
  );
  for (const key of keys) {
    if (typeof key !== 'number') {
      const event = { timeStamp: Date.now(), preventDefault() {}, stopPropagation() {} };
      handleKeyDown({ ...event, ...(typeof key === 'string' ? { key } : key) });
    }
    vi.advanceTimersByTime(typeof key === 'number' ? key : intervalMs);
  }
  vi.runAllTimers();
  return executedBindings;
}

test('characters, chords and sequences run in the order of typing', () => {
  const keys = ['j', 'Enter', 'g', 'o', { key: 'a', metaKey: true }, { key: 'ArrowDown', shiftKey: true }];
  expect(sendKeys(keys, 75)).toEqual(['J', 'Enter', 'G O', 'Mod+A', 'Shift+ArrowDown']);
});

test('a character matches with Shift or AltGr, but not with Alt', () => {
  const keys = [{ shiftKey: true }, { ctrlKey: true, altKey: true }, { altKey: true }];
  expect(
    sendKeys(
      keys.map((modifiers) => ({ key: '/', ...modifiers })),
      200,
    ),
  ).toEqual(['/', '/']);
});

test('a held key repeats a movement, but no other action', () => {
  const repeatedKey = { key: 'j', repeat: true };
  expect(sendKeys(['j', 400, repeatedKey, repeatedKey], 30)).toEqual(['J', 'J', 'J']);
  expect(sendKeys(['Enter', 400, { key: 'Enter', repeat: true }], 30)).toEqual(['Enter']);
});

test.each([
  ['bound characters', [...'/JXGO', 'Enter']],
  ['Shift before each capital', ['Shift', 'X', 'Shift', 'J', 'Enter']],
  ['a control prefix and CRLF', [{ key: 'a', ctrlKey: true }, ...'12', 'Enter', 'Enter']],
  ['an arrow suffix', [...'12', 'ArrowDown']],
  ['a wireless pause', [...'1G', 300, ...'OX', 'Enter']],
])('a scan with %s runs nothing', (_, keys) => {
  for (const intervalMs of [0, 5, 30]) expect(sendKeys(keys, intervalMs)).toEqual([]);
});

test.each([
  ['N', []],
  ['G', []],
  ['X', ['X', 'X']],
  ['J', ['J', 'K']],
])('a scan that pauses after its first letter %s has no lasting effect', (letter, expectedBindings) => {
  for (const pauseMs of [90, 300, 490]) {
    for (const text of ['123', 'OXN', 'XNO'])
      expect(sendKeys([letter, pauseMs, ...text, 'Enter'], 5)).toEqual(expectedBindings);
  }
});

test('a delayed letter runs by itself or before the next shortcut, and a later scan undoes nothing', () => {
  expect(sendKeys(['n'], 120)).toEqual(['N']);
  expect(sendKeys(['n', 'Enter', 'n', 'g', 'o'], 120)).toEqual(['N', 'Enter', 'N', 'G O']);
  expect(sendKeys(['x', 600, ...'123', 'Enter'], 5)).toEqual(['X']);
});
