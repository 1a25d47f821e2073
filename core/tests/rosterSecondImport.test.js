import { firstChoices, importPayload, previewClassList } from '../roster/classList.js';
import { findTable } from '../roster/table.js';
import { freePoolName } from '../rules/pools.js';
import { rosterChanged } from '../session/decide/setup.js';
import { emptySession } from '../session/state.js';

const A = { id: 'a', name: 'A' };
const session = {
  pools: [A],
  players: [
    { id: 'lea2', lastName: 'Martin', firstName: 'Léa (2)', poolId: null },
    { id: 'lea', lastName: 'Martin', firstName: 'Léa', poolId: 'a' },
    { id: 'ben', lastName: 'Ben Okafor', firstName: '', poolId: 'a', currentCourtId: 'court' },
    { id: 'leo', lastName: 'Lund', firstName: 'Leo', poolId: null, removed: true },
  ],
};
const table = findTable('MARTIN,Lea,General\nMartin,Lea,pool a\nOkafor,Ben,C\nLund,Leo,\nIto,Iris,B');
const preview = (choices) => previewClassList(table, { ...firstChoices(table), ...choices }, session);
const payload = (choices) => importPayload(preview(choices), session.pools, () => 'new');

test('rows that name a known player are left out unless ticked', () => {
  expect(preview().rows.map(({ doubt }) => doubt)).toEqual(['inClass', 'inClass', 'inClass', 'deleted', null]);
  expect(payload().players).toMatchObject([{ firstName: 'Iris' }]);
  expect(payload({ ticks: { 1: true } }).players).toMatchObject([{ id: 'new', poolId: 'a' }, { firstName: 'Iris' }]);
});

test('they can bring their pool, except for a player on a court', () => {
  expect(payload({ bringsPools: true })).toMatchObject({
    pools: [A, { name: 'B' }],
    players: [{ id: 'new' }, { id: 'lea', firstName: 'Léa', poolId: null }, { id: 'lea2', poolId: 'a' }],
  });
});

test('no pool may take the label of another, but two that share one already can be edited', () => {
  const twin = { id: 'twin', name: 'pool a' };
  const refusal = (before, pools) =>
    rosterChanged(
      { ...emptySession({ id: 's', name: '8B', createdAt: 0 }), pools: before },
      { pools, players: [] },
      { at: 0 },
    ).refusal;
  expect(refusal([A], [A, twin])).toBe('poolNameTaken');
  expect(refusal([A, { ...twin, name: 'B' }], [A, twin])).toBe('poolNameTaken');
  expect(refusal([A, twin], [A, twin, { id: 'b', name: 'B' }])).toBeFalsy();
  expect(refusal([A, twin], [A, { ...twin, name: 'B' }])).toBeFalsy();
  expect(freePoolName([twin])).toBe('B');
});
