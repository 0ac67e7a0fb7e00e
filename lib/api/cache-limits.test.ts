import {
  limitPersistedQueries,
  MAX_PERSISTED_QUERY_COUNT,
} from "./cache-limits";

function createQuery(dataUpdatedAt, data = []) {
  return { state: { dataUpdatedAt, data } };
}

test("drops the least recently updated query", () => {
  const queries = Array.from(
    { length: MAX_PERSISTED_QUERY_COUNT + 1 },
    (_, index) => createQuery(index),
  );
  expect(limitPersistedQueries(queries)).toEqual(queries.slice(1).reverse());
});

test("keeps the first pages of a paged list, with their cursors", () => {
  const data = { pages: ["a", "b", "c"], pageParams: [null, "1", "2"] };
  const [{ state }] = limitPersistedQueries([createQuery(0, data)]);
  expect(state.data).toEqual({ pages: ["a", "b"], pageParams: [null, "1"] });
});
