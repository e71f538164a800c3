import { crc32 as reference } from 'node:zlib';

import fc from 'fast-check';

import { crc32 } from '../crc';

test('the checksum is zlib’s, wherever the bytes are split', () => {
  const property = fc.property(fc.uint8Array({ size: 'large' }), fc.nat(50), (bytes, at) => {
    expect(crc32(bytes.subarray(at), crc32(bytes.subarray(0, at)))).toBe(reference(bytes));
  });
  fc.assert(property);
});
