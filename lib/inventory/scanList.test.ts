import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addToLine,
  createCodeSubject,
  createProductSubject,
  EMPTY_SCAN_LIST,
  getQtyLines,
  resolveCodeLine,
  scanListSchema,
  setLineQty,
  undoLastAddition,
} from './scanList';

const product = { id: 'mug', sku: 'MUG', name: 'Mug', unitPrice: '8.90', imageUrl: null, barcodes: [] };
const productSubject = createProductSubject(product);
const caseSubject = createCodeSubject({ text: 'CASE-12' });

test('undo restores the quantity and time of a line, and removes a line that the scan created', () => {
  const firstList = addToLine(EMPTY_SCAN_LIST, productSubject, 1, '09:00');
  expect(undoLastAddition(addToLine(firstList, productSubject, 12, '09:30'))).toEqual(firstList);
  expect(undoLastAddition(firstList)).toEqual(EMPTY_SCAN_LIST);
});

test('undo does not subtract a scan from a quantity that was typed afterwards', () => {
  const list = setLineQty(addToLine(EMPTY_SCAN_LIST, productSubject, 12, '09:00'), product.id, 5, '09:01');
  expect(getQtyLines(undoLastAddition(list))).toEqual([{ productId: product.id, qty: 5 }]);
});

test('a resolved code keeps the time of its scan', () => {
  const list = addToLine(addToLine(EMPTY_SCAN_LIST, productSubject, 1, '09:00'), caseSubject, 1, '09:05');
  expect(resolveCodeLine(list, caseSubject.key, product, 12).lines).toMatchObject([
    { qty: 13, updatedAt: '09:05' },
  ]);
});

test('any scans of units and unresolved cases survive storage and resolution, and undo one by one', () => {
  const property = fc.property(fc.array(fc.boolean(), { maxLength: 30 }), (isCaseFlags) => {
    const scannedList = isCaseFlags.reduce(
      (list, isCase) => addToLine(list, isCase ? caseSubject : productSubject, 1, '09:00'),
      EMPTY_SCAN_LIST,
    );
    let list = resolveCodeLine(
      scanListSchema.parse(JSON.parse(JSON.stringify(scannedList))),
      caseSubject.key,
      product,
      12,
    );
    for (let scanCount = isCaseFlags.length; scanCount > 0; scanCount -= 1) {
      const expectedQty = sumBy(isCaseFlags.slice(0, scanCount), (isCase) => (isCase ? 12 : 1));
      expect(getQtyLines(list)).toEqual([{ productId: product.id, qty: expectedQty }]);
      list = undoLastAddition(list);
    }
    expect(list).toEqual(EMPTY_SCAN_LIST);
  });
  fc.assert(property, { seed: 1 });
});
