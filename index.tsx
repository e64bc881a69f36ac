import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { phoneDevice } from './src/phone/device';

registerRootComponent(() => <App device={phoneDevice} />);
