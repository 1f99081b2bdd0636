/** Browser entry point: the app with stand-ins for what a browser cannot do. */
import { registerRootComponent } from 'expo';

import './coveredScreens.css';
import { fakeDeviceServices } from './fakeDeviceServices';
import { overrideFontScale } from './fontScale';
import './multilineInputs.css';

import { App } from '@kotsu/mobile/src/App';

const searchParameters = new URLSearchParams(location.search);
const eventPort = searchParameters.get('eventPort');

function buildLocalUrl(port: string): string {
  return `http://${location.hostname}:${Number(port)}`;
}

overrideFontScale(Number(localStorage.getItem('fontScale') ?? 1));

registerRootComponent(() => (
  <App
    apiUrl={buildLocalUrl(searchParameters.get('apiPort') ?? '8000')}
    realtimeUrl={eventPort ? buildLocalUrl(eventPort) : undefined}
    device={fakeDeviceServices}
  />
));
