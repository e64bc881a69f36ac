import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { browserDevice } from './browser/device';
import { loadRequestedSample } from './loadSample';
import { Panel } from './Panel';
import { Tray } from './Tray';

const DevEntry = () => (
  <>
    <App device={browserDevice} />
    <Tray />
    <Panel />
  </>
);

void loadRequestedSample().then(() => {
  // The benchmark times start-up from here, leaving out the stand-in's loading of its file.
  performance.mark('database-loaded');
  registerRootComponent(DevEntry);
});
