import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getScanCandidates, isTrackingNoMatch } from './candidates';
import { getDpdCheckCharacter } from './carrierLabels';
import { normalizeProductCode, normalizeTrackingNo } from './normalize';
import { parseBarcode } from './parseBarcode';

const GTIN = '04006381333931';
const USPS_NO = '9205590164917312751089';

const scanTextArbitrary = fc
  .array(
    fc.oneof(
      fc.string({ unit: 'binary', maxLength: 6 }),
      fc.stringMatching(/^\d{1,34}$/),
      fc.constantFrom(
        ']C1',
        ']E0',
        '\u001d',
        ' ',
        '(01)',
        '420',
        '96',
        '%',
        GTIN,
        USPS_NO,
        'https://a.example/01/',
      ),
    ),
    { maxLength: 4 },
  )
  .map((parts) => parts.join(''));

describe('parseBarcode', () => {
  test.each([
    ['4006381333931', 'ean13', { kind: 'gtin', value: GTIN }],
    ['4006381333932', 'ean13', { kind: 'invalid' }],
    ['4006381333932', undefined, { kind: 'text', value: '4006381333932' }],
    [
      `]C101${GTIN}1729063010L7\u001d21A1`,
      undefined,
      { kind: 'gtin', value: GTIN, expiry: '2029-06-30', lot: 'L7', serial: 'A1' },
    ],
    [`(02) ${GTIN} (37) 12`, undefined, { kind: 'gtin', value: GTIN, count: 12 }],
    [`]C102${GTIN}371210LOT`, undefined, { kind: 'invalid' }],
    [`]C101${GTIN}3712`, undefined, { kind: 'gtin', value: GTIN }],
    [`https://a.example/01/${GTIN}/10/50%`, 'qr', { kind: 'gtin', value: GTIN, lot: '50%' }],
    [`42090210${USPS_NO}`, 'code128', { kind: 'tracking', value: USPS_NO, carrier: 'usps' }],
    ['1z 999 aa1 01 2345 6784', undefined, { kind: 'tracking', value: '1Z999AA10123456784', carrier: 'ups' }],
    ['so-1001\r', undefined, { kind: 'own', value: 'SO-1001', type: 'order' }],
    [']C0BX-1000001', undefined, { kind: 'own', value: 'BX-1000001', type: 'box' }],
    ['LB1000000001', 'qr', { kind: 'own', value: 'LB1000000001', type: 'label' }],
    ['PO-1001', undefined, { kind: 'own', value: 'PO-1001', type: 'purchase_order' }],
    ['TR-1001', undefined, { kind: 'own', value: 'TR-1001', type: 'transfer' }],
    ['RT-1001', undefined, { kind: 'own', value: 'RT-1001', type: 'return' }],
    ['Mug blue', undefined, { kind: 'text', value: 'Mug blue' }],
    [' \r\n', undefined, { kind: 'invalid' }],
  ])('classifies %j', (text, symbology, expectedBarcode) => {
    expect(parseBarcode(text, symbology)).toEqual(expectedBarcode);
  });
});

describe('normalization', () => {
  test('gives every form of a GTIN one key', () => {
    const forms = [
      '042563008123',
      '0042563008123',
      '0 42563 00812 3',
      ']C1010004256300812310A',
      '\u0002042563008123\r\n',
    ];
    expect(new Set(forms.map((text) => normalizeProductCode(text)))).toEqual(new Set(['00042563008123']));
  });

  test('trims and upper-cases other product codes', () => {
    expect(normalizeProductCode(' mug 01\t')).toBe('MUG 01');
  });

  test('keeps a tracking number of unknown format whole', () => {
    expect(normalizeTrackingNo('h01 abc-123456')).toBe('H01ABC-123456');
  });

  test('is idempotent, and no text makes the parser throw', () => {
    fc.assert(
      fc.property(scanTextArbitrary, (text) => {
        expect(normalizeTrackingNo(normalizeTrackingNo(text))).toBe(normalizeTrackingNo(text));
        expect(normalizeProductCode(normalizeProductCode(text))).toBe(normalizeProductCode(text));
        expect(() => parseBarcode(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('lookup candidates', () => {
  test.each([
    ['upc_e', ['06543273', '00065432000073', '00000006543273']],
    ['ean8', ['06543273', '00000006543273', '00065432000073']],
  ])('list the exact text, then both readings of eight digits scanned as %s', (symbology, expectedCodes) => {
    const { productCodes } = getScanCandidates({ text: '06543273', symbology });
    expect(productCodes.map(({ code }) => code)).toEqual(expectedCodes);
  });

  test('match a label only with the tracking number that it wraps', () => {
    expect(isTrackingNoMatch(`]C142090210\u001d${USPS_NO}`, '9205 5901 6491 7312 7510 89')).toBe(true);
    expect(isTrackingNoMatch('LB1000000002', 'LB1000000001')).toBe(false);
    expect(isTrackingNoMatch('', '')).toBe(false);
  });

  test('match a DPD symbol with its number typed with any check character', () => {
    for (let serialNo = 10; serialNo < 100; serialNo += 1) {
      const parcelNo = `155012345678${serialNo}`;
      expect(isTrackingNoMatch(`%0LS73NB${parcelNo}812826`, parcelNo + getDpdCheckCharacter(parcelNo))).toBe(
        true,
      );
    }
  });
});
