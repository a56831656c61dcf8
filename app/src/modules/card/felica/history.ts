import { dateSchema } from '@ttr/contract';
import { z } from 'zod';

export const BLOCK_LENGTH = 16;
export const HISTORY_LENGTH = 20;

export const historyRowSchema = z.object({
  /** Null if the card holds an impossible date. */
  date: dateSchema.nullable(),
  kind: z.enum([
    'train',
    'bus',
    'shinkansen',
    'topUp',
    'autoTopUp',
    'ticket',
    'adjustment',
    'issue',
    'purchase',
    'other',
  ]),
  /** Yen, negative when spent. Null for the oldest row, which has nothing to compare with. */
  amount: z.number().int().nullable(),
  balance: z.number().int(),
});
export type HistoryRow = z.infer<typeof historyRowSchema>;

const KIND_OF_PROCESS: Record<number, HistoryRow['kind']> = {
  0x01: 'train',
  0x02: 'topUp',
  0x03: 'ticket',
  0x04: 'adjustment',
  0x07: 'issue',
  0x0d: 'bus',
  0x0f: 'bus',
  0x13: 'shinkansen',
  0x14: 'autoTopUp',
  0x15: 'autoTopUp',
  0x46: 'purchase',
};

/** Set in the process byte when part was paid in cash. */
const WITH_CASH = 0x80;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Seven bits of year, four of month and five of day. */
function unpackDate(packed: number): string | null {
  const [year, month, day] = [packed >> 9, (packed >> 5) & 15, packed & 31];
  const date = `${2000 + year}-${twoDigits(month)}-${twoDigits(day)}`;
  return dateSchema.safeParse(date).success ? date : null;
}

function parseBlock(block: number[]): Omit<HistoryRow, 'amount'>[] {
  if (block.length !== BLOCK_LENGTH) return [];
  const bytes = new DataView(Uint8Array.from(block).buffer);
  const packedDate = bytes.getUint16(4);
  // Only the date tells an unused slot: its other bytes are not always zero.
  if (packedDate === 0) return [];
  return [
    {
      date: unpackDate(packedDate),
      kind: KIND_OF_PROCESS[bytes.getUint8(1) & ~WITH_CASH] ?? 'other',
      balance: bytes.getUint16(10, true),
    },
  ];
}

/** Blocks and rows are newest first. A card stores balances only, so amounts are their differences. */
export function parseHistory(blocks: number[][]): HistoryRow[] {
  const rows = blocks.flatMap(parseBlock).slice(0, HISTORY_LENGTH);
  return rows.map((row, index) => {
    const older = rows[index + 1];
    return { ...row, amount: older ? row.balance - older.balance : null };
  });
}
