/** Browser entry point: the app with stand-ins for what a browser cannot do. */
import { registerRootComponent } from 'expo';

import { fakeDeviceServices } from './fakeDeviceServices';

import { App } from '@kotsu/mobile/src/App';

const apiPort = new URLSearchParams(location.search).get('apiPort') ?? '8000';

registerRootComponent(() => (
  <App apiUrl={`http://${location.hostname}:${Number(apiPort)}`} device={fakeDeviceServices} />
));
