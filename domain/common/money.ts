import Big from 'big.js';

interface PricedLine {
  qty: number;
  unitPrice: string;
}

/** Returns the exact sum of `qty * unitPrice` as a decimal string. */
export function sumLineValues(lines: readonly PricedLine[]): string {
  return lines.reduce((total, line) => total.plus(Big(line.unitPrice).times(line.qty)), Big(0)).toFixed(2);
}
