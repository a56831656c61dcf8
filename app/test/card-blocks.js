/** One history block, in hex. */
export function block(process, [year, month, day], balance) {
  const bytes = Buffer.alloc(16);
  bytes[1] = process;
  bytes.writeUInt16BE(((year - 2000) << 9) | (month << 5) | day, 4);
  bytes.writeUInt16LE(balance, 10);
  return bytes.toString('hex');
}

export const UNUSED = '00000080'.padEnd(32, '0');

/** A card issued with ¥500, topped up by ¥3,000, then used on a train and in a shop. */
export const SHORT_HISTORY = [
  block(0xc6, [2027, 1, 12], 3131),
  block(0x01, [2027, 1, 12], 3291),
  block(0x02, [2026, 12, 31], 3500),
  block(0x07, [2026, 12, 31], 500),
  ...Array(16).fill(UNUSED),
];
