import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { browserDevice } from './browser/device';
import { registerPhoneFont } from './browser/phoneFont';
import { loadRequestedSample } from './loadSample';
import { Panel } from './Panel';
import { TapBaseline } from './TapBaseline';
import { Tray } from './Tray';

// The benchmark, which passes ?unsaved, times the app without the panel.
const DevEntry = () => (
  <>
    <App device={browserDevice} />
    <Tray />
    {location.search !== '?unsaved' && <Panel />}
  </>
);

registerPhoneFont();

const loadStartMs = performance.now();
void loadRequestedSample().then(() => {
  // The benchmark subtracts this from the start-up time.
  performance.measure('database-load', { start: loadStartMs });
  registerRootComponent(location.search === '?tap-baseline' ? TapBaseline : DevEntry);
});
