import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(async () => 'stored value'),
  setItemAsync: jest.fn(),
}));

it('keeps values out of device backups', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('reads a value from the secure store', async () => {
  expect(await secureStorage.getItem('key')).toBe('stored value');
});
