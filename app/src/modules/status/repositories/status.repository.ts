import {
  disruptionBoardSchema,
  HOUR,
  lineDiagramSchema,
  MINUTE,
  type DisruptionBoard,
} from '@ttr/contract';
import { useResource, type Resource } from '../../../core/backend';

const boardResource: Resource<DisruptionBoard | null> = {
  path: '/disruption-board',
  schema: disruptionBoardSchema.nullable(),
  pollMs: MINUTE,
};

export const useDisruptionBoard = () => useResource(boardResource);

export const useDiagram = (lineId: string) =>
  useResource({
    path: '/diagram',
    params: { lineId },
    schema: lineDiagramSchema,
    freshMs: HOUR,
  });
