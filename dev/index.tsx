import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { browserDevice } from './browser/device';
import { registerPhoneFont } from './browser/phoneFont';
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

registerPhoneFont();

void loadRequestedSample().then(() => registerRootComponent(DevEntry));
