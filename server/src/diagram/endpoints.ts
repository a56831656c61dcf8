import { idSchema, lineDiagramSchema } from '@ttr/contract';
import { z } from 'zod';
import { notFound } from '../core/refusal';
import type { Source } from '../core/source';
import type { Directory } from '../directory';
import type { Api } from '../http/api';
import { sendPrepared } from '../http/prepared-json';
import type { Diagrams } from './diagrams';

export function diagramEndpoints(
  api: Api,
  parts: { directory: Source<Directory>; diagrams: Source<Diagrams> },
): void {
  const schema = {
    summary: "A line's stations in order, with its loops and branches",
    querystring: z.object({ lineId: idSchema }),
    response: { 200: lineDiagramSchema },
  };
  api.get('/diagram', { schema }, ({ query: { lineId } }, reply) => {
    const line = parts.directory.current.network.findLine(lineId);
    if (line === undefined) throw notFound('line', lineId);
    sendPrepared(reply, parts.diagrams.current.of(line));
  });
}
