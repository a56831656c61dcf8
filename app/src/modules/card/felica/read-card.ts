import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { now } from '../../../core/clock';
import { cardReader, randomId } from '../../../core/device';
import type { CardRead } from '../store/card.slice';
import { NotATransitCard, readHistoryBlocks } from './exchange';
import { parseHistory } from './history';

export type ReadFailure = 'cancelled' | 'interrupted' | 'notTransit';

/** Waits for a card and reads all of it, or nothing. */
export async function readCard(
  prompt: string,
): Promise<CardRead | ReadFailure> {
  try {
    const card = await cardReader.withCard(prompt, readHistoryBlocks);
    if (!card) return 'cancelled';
    const history = parseHistory(card.blocks);
    return {
      id: randomId(),
      cardIdHash: bytesToHex(sha256(Uint8Array.from(card.idm))),
      balance: history[0]?.balance ?? 0,
      readAt: new Date(now()).toISOString(),
      history,
    };
  } catch (error) {
    return error instanceof NotATransitCard ? 'notTransit' : 'interrupted';
  }
}
