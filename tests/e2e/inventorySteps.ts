export const MUG = { name: 'Speckled mug', sku: 'MUG-350', barcode: '5901234123457' };
