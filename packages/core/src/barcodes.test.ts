import { expect, test } from 'vitest';

import { gtinsOf } from './barcodes';
import cases from './fixtures/barcodes.json';

test.each(cases)('$input scanned as $type stands for $gtin14', ({ input, type, gtin14 }) => {
  expect(gtinsOf(input, type)).toEqual(gtin14 ? [gtin14] : []);
});

test('an 8-digit code of unknown type is tried both as EAN-8 and as UPC-E', () => {
  expect(gtinsOf('01234565')).toEqual(['00000001234565', '00012345000065']);
});
