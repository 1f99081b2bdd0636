import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { expoDeviceServices } from './src/device/expoDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

registerRootComponent(() => createElement(App, { apiUrl, device: expoDeviceServices }));
