import { describe, expect, test, vi } from 'vitest';

import { dispatchHardwareScan, hardwareScanListeners } from './hardwareScans';
import { createInputTextDecoder } from './inputTextDecoder';
import { createKeystrokeDecoder } from './keystrokeDecoder';

function createTestKeyboard() {
  const decodeKeystroke = createKeystrokeDecoder();
  const scannedTexts = [];
  const unconsumedKeys = [];
  let timeStamp = 0;

  function pressKeys(keys, intervalMs = 10) {
    for (const key of keys) {
      timeStamp += intervalMs;
      const keystroke = typeof key === 'string' ? { key } : key;
      const { isConsumed, scannedText } = decodeKeystroke({ ...keystroke, timeStamp });
      if (scannedText) scannedTexts.push(scannedText);
      if (!isConsumed) unconsumedKeys.push(keystroke.key);
    }
  }
  return { pressKeys, scannedTexts, unconsumedKeys };
}

describe('key events in a browser', () => {
  const lineFeed = { key: 'j', ctrlKey: true };

  test.each([
    ['CR', ['Enter']],
    ['LF', [lineFeed]],
    ['CRLF', ['Enter', lineFeed]],
    ['CRLF sent as two Enter keys', ['Enter', 'Enter']],
    ['Tab', ['Tab']],
  ])(
    'two equal scans ending in %s count twice, and no suffix reaches a button',
    (_suffixName, suffixKeys) => {
      const { pressKeys, scannedTexts, unconsumedKeys } = createTestKeyboard();
      pressKeys([...'MUG 01', ...suffixKeys, ...'MUG 01', ...suffixKeys]);
      expect(scannedTexts).toEqual(['MUG 01', 'MUG 01']);
      expect(unconsumedKeys).toEqual(['M', 'M']);
    },
  );

  test('keep a group separator, and skip modifiers, STX and ETX', () => {
    const { pressKeys, scannedTexts } = createTestKeyboard();
    const [stx, groupSeparator, etx] = ['b', ']', 'c'].map((key) => ({ key, ctrlKey: true }));
    pressKeys([stx, ...'10', 'Shift', 'A', 'Control', groupSeparator, ...'217', etx, 'Enter']);
    expect(scannedTexts).toEqual(['10A\u001d217']);
  });

  test('survive a pause within a scan, and drop an earlier stray key', () => {
    const { pressKeys, scannedTexts } = createTestKeyboard();
    pressKeys(['x', 'B'], 900);
    pressKeys('X-100');
    pressKeys('0', 400);
    pressKeys([...'001', 'Enter']);
    expect(scannedTexts).toEqual(['BX-1000001']);
  });

  test.each([
    ['typing', [...'jj k', 'Enter'], 150],
    ['fast navigation', ['Tab', 'Tab', ' ', ' ', 'ArrowDown', 'Enter', 'Enter'], 10],
    ['a held key', ['j', { key: 'j', repeat: true }, { key: 'j', repeat: true }, 'Enter'], 30],
  ])('from %s are not consumed', (_description, keys, intervalMs) => {
    const { pressKeys, scannedTexts, unconsumedKeys } = createTestKeyboard();
    pressKeys(keys, intervalMs);
    expect(scannedTexts).toEqual([]);
    expect(unconsumedKeys).toHaveLength(keys.length);
  });
});

describe('hidden input on a phone', () => {
  test.each(['\r', '\n', '\r\n', '\t'])(
    'counts two equal scans ending in %j twice, cleared or not',
    (suffix) => {
      const scanText = `MUG${suffix}`;
      for (const inputTexts of [
        [scanText, scanText],
        ['M', 'MUG', scanText, `${scanText}M`, scanText + scanText],
        ['MU', scanText, 'M', scanText],
      ]) {
        expect(inputTexts.flatMap(createInputTextDecoder().decodeText)).toEqual(['MUG', 'MUG']);
      }
    },
  );

  test('completes a scan once when its Tab suffix moves the focus', () => {
    const decoder = createInputTextDecoder();
    expect([decoder.decodeText('MUG'), decoder.flushText(), decoder.flushText()]).toEqual([[], ['MUG'], []]);
  });
});

test('only the listener with the highest priority receives a scan', () => {
  const [screenListener, sheetListener] = [vi.fn(), vi.fn()];
  const removeSheetListener = hardwareScanListeners.registerEntry(sheetListener, 2);
  const removeScreenListener = hardwareScanListeners.registerEntry(screenListener, 1);
  dispatchHardwareScan('A1');
  removeSheetListener();
  dispatchHardwareScan('B2');
  removeScreenListener();
  dispatchHardwareScan('C3');

  expect(sheetListener.mock.calls).toEqual([[{ text: 'A1' }]]);
  expect(screenListener.mock.calls).toEqual([[{ text: 'B2' }]]);
});
