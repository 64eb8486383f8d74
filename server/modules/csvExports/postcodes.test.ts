import { expect, test } from 'vitest';

import { findPostcode } from './postcodes';

test.each([
  ['42 Feeder Road, Bristol BS2 0SE', 'BS2 0SE'],
  ['10 Downing Street london sw1a2aa', 'SW1A2AA'],
  ['Unit B2 1st floor\n2 Mill Lane\nBath\nBA1 1AA\nGB', 'BA1 1AA'],
  ['24 Sussex Drive, Ottawa, ON K1M 1M4, CA', 'K1M 1M4'],
  ['5 Dame Street, Dublin 2, D02 AF30', 'D02 AF30'],
  ['12345 Main Street, Suite 1200, Boston, MA 02134, US', '02134'],
  ['1 Elm Street, Austin, TX 78701-1234', '78701-1234'],
  ['1 George Street, Sydney, NSW 2000', '2000'],
  ['Invalidenstraße 117, 10115 Berlin, Germany', '10115'],
  ['Damrak 1, 1012 LG Amsterdam', '1012 LG'],
  ['Nowy Świat 1, 00-497 Warszawa', '00-497'],
  ['Drottninggatan 1, 111 51 Stockholm', '111 51'],
  ['12345 Main Street, Springfield', null],
  ['Flat 2, 1200 Main Street, Springfield', null],
  ['1 Main Street, PO Box 12345, Springfield', null],
  ['Hill Farm, A38 Road, Taunton', null],
])('the postcode of %j is %s', (address, expectedPostcode) => {
  expect(findPostcode(address)).toBe(expectedPostcode);
});
