// Without a JIT, the checksum is nearly all of a backup's time. fflate's looks up each byte, and
// this one each pair of bytes. Words are read little-endian, as on every phone.
const POLYNOMIAL = 0xedb88320;

function shifted(value: number, bits: number): number {
  let rest = value;
  for (let bit = 0; bit < bits; bit += 1) rest = (rest >>> 1) ^ (rest & 1 ? POLYNOMIAL : 0);
  return rest;
}

/** What each 16-bit value adds to the checksum once it has been shifted through this many bits. */
function tableFor(bits: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let value = 1; value < table.length; value += 1) {
    // A CRC is linear, so a value's entry is the sum of those of its bits.
    const lowest = value & -value;
    table[value] =
      value === lowest ? shifted(value, bits) : table[lowest]! ^ table[value - lowest]!;
  }
  return table;
}

let tables: [low: Int32Array, high: Int32Array] | undefined;

/** The CRC-32 of the bytes that gave `before`, followed by these. */
export function crc32(bytes: Uint8Array, before = 0): number {
  const [low, high] = (tables ??= [tableFor(32), tableFor(16)]);
  const aligned = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const count = bytes.length >>> 2;
  const words = new Int32Array(aligned.buffer, aligned.byteOffset, count);
  let crc = ~before;
  for (let at = 0; at < count; at += 1) {
    crc ^= words[at]!;
    crc = low[crc & 0xffff]! ^ high[crc >>> 16]!;
  }
  for (const byte of bytes.subarray(4 * count)) crc = shifted(crc ^ byte, 8);
  return ~crc >>> 0;
}
