import * as Keychain from 'react-native-keychain';

import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);

test('returns the stored value', async () => {
  keychain.getGenericPassword.mockResolvedValue({password: 'secret'});

  expect(await secureStorage.getItem('credentials')).toBe('secret');
});

test('returns null for an absent key', async () => {
  keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('rejects while the keychain is locked', async () => {
  keychain.getGenericPassword.mockRejectedValue(new Error('locked'));

  await expect(secureStorage.getItem('credentials')).rejects.toThrow('locked');
});

test('stores a value for this device only', async () => {
  keychain.setGenericPassword.mockResolvedValue({service: 'credentials'});

  await secureStorage.setItem('credentials', 'secret');

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(
    'credentials',
    'secret',
    expect.objectContaining({
      service: 'credentials',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
  );
});

test('rejects if the keychain does not store the value', async () => {
  keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('credentials', 'secret')).rejects.toThrow(
    'did not store key credentials',
  );
});

test('removes only the service of the given key', async () => {
  await secureStorage.removeItem('credentials');

  expect(keychain.resetGenericPassword).toHaveBeenCalledWith({
    service: 'credentials',
  });
});
