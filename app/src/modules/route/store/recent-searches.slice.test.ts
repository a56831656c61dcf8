import { HERE } from '../rules/search';
import { recentSearchesSlice, tripSearched } from './recent-searches.slice';

const place = id => ({ id, name: id });

const after = (...pairs) =>
  pairs
    .map(([from, to], time) =>
      tripSearched({ from: place(from), to: place(to), modes: ['rail'] }, time),
    )
    .reduce(
      (state, action) => recentSearchesSlice.reducer(state, action),
      undefined,
    ).searches;

test('the last twenty trips are kept, newest first and each once', () => {
  const trips = Array.from({ length: 25 }, (_, index) => ['home', `s${index}`]);
  const kept = after(...trips, ['home', 's10']).map(({ to }) => to.id);
  expect(kept).toHaveLength(20);
  expect(kept.slice(0, 2)).toEqual(['s10', 's24']);
  expect(new Set(kept).size).toBe(20);
});

test('where the rider stood is not kept', () => {
  const kept = after(['geo:35.1,139.1', 'work'], ['geo:35.2,139.2', 'work']);
  expect(kept.map(({ from }) => from)).toEqual([HERE]);
  expect(JSON.stringify(kept)).not.toContain('geo:');
});
