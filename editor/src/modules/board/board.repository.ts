import { queryOptions } from '@tanstack/react-query';
import { disruptionBoardSchema, type DisruptionBoard } from '@ttr/contract';
import { call, now } from '../../core/backend';
import {
  publishRows,
  uploadImage,
  type Row,
} from '../../shared/records.repository';

const KIND = 'disruption-boards';

/** The page keeps one row, and replaces it each time. */
const PAGE_ROW_ID = 'editor-page';

export const boardQuery = queryOptions({
  queryKey: ['published', 'board'],
  queryFn: () =>
    call(disruptionBoardSchema.nullable(), { url: '/disruption-board' }),
});

export async function publishBoard(image: File, details: Row) {
  const { imageUrl } = await uploadImage(image);
  return publishRows(KIND, [{ ...details, id: PAGE_ROW_ID, imageUrl }]);
}

/** It expires now. Withdrawing it would bring back the board before it. */
export const takeDown = (board: DisruptionBoard) =>
  publishRows(KIND, [{ ...board, expiresAt: new Date(now()).toISOString() }]);
