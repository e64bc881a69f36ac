import { ACTIONS } from './actions';
import { runSimulation } from './runSimulation';

test('the store agrees with the model after every action of every kind', async () => {
  const appliedKinds = new Set();
  await runSimulation({ seed: 2027, numRuns: 6 }, (kind, outcome) => {
    if (outcome === 'applied') appliedKinds.add(kind);
  });
  expect(appliedKinds).toEqual(new Set(Object.keys(ACTIONS)));
});
