import fc from 'fast-check';
import { expect, it } from 'vitest';
import { at, startBackend } from '../../test/test-backend';
import { tinyFeed } from '../../test/tiny-feed';

const PLAUSIBLE = [
  't:A',
  't:B',
  't:Red',
  't:r1',
  't',
  'geo:35,139',
  'geo:91,0',
  '2027-01-13',
  '9999-12-31',
  at('08:00'),
  '0001-01-01T00:00:00Z',
  'lockers',
  'delay',
  'last',
  '__proto__',
  '-1',
  '1e99',
  '',
];
const text = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...PLAUSIBLE) },
  fc.string(),
);

const fieldsOf = (names, value) =>
  fc.record(Object.fromEntries(names.map(name => [name, value])), {
    requiredKeys: [],
  });

function requestsTo(operation) {
  const queryNames = (operation.parameters ?? [])
    .filter(p => p.in === 'query')
    .map(p => p.name);
  const bodyNames = Object.keys(
    operation.requestBody?.content['application/json']?.schema.properties ?? {},
  );
  return fc.record({
    param: text,
    query: fieldsOf(queryNames, text),
    body: fc.oneof(
      fc.jsonValue(),
      fieldsOf(bodyNames, fc.oneof(text, fc.array(text), fc.integer())),
    ),
  });
}

it('meets damaged requests to every endpoint with a clear error, never a 500', async () => {
  const feed = tinyFeed(['Red r1: A 08:10, B 08:20, C 08:30']);
  const { get, asEditor } = await startBackend({ feeds: { t: feed } });
  const { paths } = await get('/openapi.json');
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/routes', '/admin/positions']),
  );

  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, operation] of Object.entries(operations)) {
      const holds = fc.asyncProperty(
        requestsTo(operation),
        async ({ param, query, body }) => {
          const url = `${path.replace(/\{.*?\}/g, () => encodeURIComponent(param))}?${new URLSearchParams(query)}`;
          const reply = await asEditor(
            method,
            url,
            method === 'get' ? undefined : JSON.stringify(body),
            {
              'content-type': 'application/json',
            },
          );
          expect(reply.statusCode, `${method} ${url}`).toBeLessThan(500);
          if (reply.statusCode >= 400)
            expect(reply.json().error.message, `${method} ${url}`).toBeTruthy();
        },
      );
      await fc.assert(holds, { seed: 7, numRuns: 60 });
    }
  }
});
