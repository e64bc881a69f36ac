import { render } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';

import { findLayoutProblems } from '../layout/findLayoutProblems';

test.each([
  ['outside the window', () => <View style={{ width: 2000 }} />],
  ['control has no size', () => <Pressable role="button" />],
  [
    'depends on errata',
    () => (
      <View style={{ flexDirection: 'row', alignSelf: 'flex-start', flexGrow: 1 }}>
        <View style={{ flexGrow: 1 }} />
      </View>
    ),
  ],
])('findLayoutProblems reports a planted "%s" fault', async (problem, FaultyView) => {
  await render(<FaultyView />);
  expect(await findLayoutProblems()).toContainEqual(expect.stringContaining(`${problem}: `));
});
