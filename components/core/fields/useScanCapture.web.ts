/** Marks a quantity field for `KeystrokeCapture`, which recognises a hardware scan from its key events. */
export function useScanCapture(): object {
  return { dataSet: { quantityInput: true } };
}
