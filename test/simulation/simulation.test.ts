import { ACTIONS } from './actions';
import { runSimulation } from './scenario';

test('the store agrees with the model after every action of every kind', async () => {
  const appliedKinds = new Set();
  // Shrinking takes minutes, so it is left to `npm run soak -- 2027`, which starts with these runs.
  await runSimulation({ seed: 2027, numRuns: 6, endOnFailure: true }, (kind, outcome) => {
    if (outcome === 'applied') appliedKinds.add(kind);
  });
  expect(appliedKinds).toEqual(new Set(Object.keys(ACTIONS)));
});
