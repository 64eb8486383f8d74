import { expect, test } from 'vitest';

import { createCameraScanFilter } from './cameraScanFilter';

function createTestCamera(options?) {
  const filterNewScans = createCameraScanFilter(options);
  const countedTexts = [];
  let timeMs = 0;

  function showFrames(texts, { frameCount = 1, intervalMs = 100 } = {}) {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      timeMs += intervalMs;
      const scans = texts.map((text) => (typeof text === 'string' ? { text } : text));
      countedTexts.push(...filterNewScans(scans, timeMs).map((scan) => scan.text));
    }
  }
  return { showFrames, countedTexts };
}

test('counts a code that is reported 30 times a second once, and again after it left the frame', () => {
  const { showFrames, countedTexts } = createTestCamera();
  showFrames(['A1'], { frameCount: 300, intervalMs: 33 });
  expect(countedTexts).toEqual(['A1']);
  showFrames([], { frameCount: 30, intervalMs: 33 });
  showFrames(['A1'], { frameCount: 30, intervalMs: 33 });
  expect(countedTexts).toEqual(['A1', 'A1']);
});

test('does not count a code again after half a second out of focus', () => {
  const { showFrames, countedTexts } = createTestCamera();
  showFrames(['A1']);
  showFrames([], { frameCount: 5 });
  showFrames(['A1']);
  expect(countedTexts).toEqual(['A1']);
});

test('counts each of several codes in view once, also when the decoder alternates between them', () => {
  const { showFrames, countedTexts } = createTestCamera();
  showFrames(['A1', 'B2'], { frameCount: 20 });
  for (let frameIndex = 0; frameIndex < 60; frameIndex += 1) showFrames([['A1', 'B2', 'C3'][frameIndex % 3]]);
  expect(countedTexts).toEqual(['A1', 'B2', 'C3']);
});

test('counts a code again that left while another stayed in view', () => {
  const { showFrames, countedTexts } = createTestCamera();
  showFrames(['A1', 'B2']);
  showFrames(['B2'], { frameCount: 10 });
  showFrames(['A1', 'B2']);
  expect(countedTexts).toEqual(['A1', 'B2', 'A1']);
});

test('with a single-code decoder, does not count a code again that another one masked', () => {
  const { showFrames, countedTexts } = createTestCamera({ isSingleCodeDecoder: true });
  for (const text of ['A1', 'B2', 'B2', 'B2', 'B2', 'A1']) {
    showFrames([text], { frameCount: 10 });
    showFrames([]);
  }
  expect(countedTexts).toEqual(['A1', 'B2']);
  showFrames([], { frameCount: 10 });
  showFrames(['A1']);
  expect(countedTexts).toEqual(['A1', 'B2', 'A1']);
});

test.each([
  [
    { text: 'BX-1000001', symbology: 'code128' },
    { text: 'BX-1000001', symbology: 'qr' },
  ],
  [
    { text: '4006381333931', symbology: 'ean13' },
    { text: 'https://a.example/01/04006381333931', symbology: 'qr' },
  ],
])('counts a label with $text as a linear and a QR code once', (linearScan, qrScan) => {
  const { showFrames, countedTexts } = createTestCamera();
  for (const scans of [[linearScan, qrScan], [qrScan], [linearScan]]) showFrames(scans, { frameCount: 20 });
  expect(countedTexts).toHaveLength(1);
});

test('does not count a code again when decoding stalls', () => {
  const { showFrames, countedTexts } = createTestCamera();
  showFrames(['A1'], { frameCount: 3, intervalMs: 5_000 });
  showFrames([], { frameCount: 2, intervalMs: 5_000 });
  showFrames(['A1']);
  expect(countedTexts).toEqual(['A1']);
});

test('tolerates longer gaps for a code that decodes intermittently', () => {
  const { showFrames, countedTexts } = createTestCamera();
  for (const frameCount of [0, 3, 6, 7]) {
    showFrames([], { frameCount, intervalMs: 350 });
    showFrames(['A1']);
  }
  expect(countedTexts).toEqual(['A1']);
});
