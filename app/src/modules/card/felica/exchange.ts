import type { CardLink } from '../../../core/device';
import { BLOCK_LENGTH, HISTORY_LENGTH } from './history';

const POLL = 0x00;
const READ = 0x06;
const TRANSIT_SYSTEM = [0x00, 0x03];
/** Service 090F, low byte first. */
const HISTORY_SERVICE = [0x0f, 0x09];
const SHORT_BLOCK_NUMBER = 0x80;
const IDM_LENGTH = 8;

/** The card answered, but holds no transit history. */
export class NotATransitCard extends Error {}

/** Gives what follows the reply's code, which is always the command's plus one. */
async function ask(link: CardLink, code: number, body: number[]) {
  // Java's bytes are signed.
  const frame = (await link.exchange([code, ...body])).map(byte => byte & 0xff);
  const [replyCode, ...rest] =
    frame[0] === frame.length ? frame.slice(1) : frame;
  if (replyCode !== code + 1 || rest.length < IDM_LENGTH) {
    throw new Error('The card gave a garbled reply.');
  }
  return { idm: rest.slice(0, IDM_LENGTH), data: rest.slice(IDM_LENGTH) };
}

/** A card holds several systems, each with an id of its own. */
async function findTransitSystem(link: CardLink): Promise<number[]> {
  const [askForSystemCode, timeSlots] = [0x01, 0x07];
  const body = [...TRANSIT_SYSTEM, askForSystemCode, timeSlots];
  return (await ask(link, POLL, body)).idm;
}

async function readBlock(link: CardLink, idm: number[], index: number) {
  const [services, blocks] = [1, 1];
  const { data } = await ask(link, READ, [
    ...idm,
    services,
    ...HISTORY_SERVICE,
    blocks,
    SHORT_BLOCK_NUMBER,
    index,
  ]);
  const [status, , , ...block] = data;
  if (status !== 0 && index === 0) throw new NotATransitCard();
  if (status !== 0 || block.length !== BLOCK_LENGTH) {
    throw new Error('The card did not give a whole block.');
  }
  return block;
}

/** Reads the history blocks singly, since chips differ in how many they give at once. */
export async function readHistoryBlocks(
  link: CardLink,
): Promise<{ idm: number[]; blocks: number[][] }> {
  const idm = link.idm ?? (await findTransitSystem(link));
  const blocks = [];
  for (let index = 0; index < HISTORY_LENGTH; index++) {
    blocks.push(await readBlock(link, idm, index));
  }
  return { idm, blocks };
}
