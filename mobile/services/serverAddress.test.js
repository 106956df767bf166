import { checkServerAddress } from './serverAddress';

const codeOf = (typed, options) => {
  try {
    return checkServerAddress(typed, options);
  } catch ({ code }) {
    return code;
  }
};

test('an address is read as people type it', () => {
  expect(checkServerAddress(' Wallet.Example.com/ ')).toEqual({
    address: 'https://wallet.example.com',
    unencrypted: false,
  });
  expect(codeOf('')).toBe('bad_address');
  expect(codeOf('ftp://example.com')).toBe('bad_address');
});

test('plain HTTP is for this device only', () => {
  expect(codeOf('http://localhost:4300')).toEqual({
    address: 'http://localhost:4300',
    unencrypted: false,
  });
  for (const typed of [
    'http://example.com',
    'http://192.168.1.5:4300',
    'http://127.0.0.1.example.com',
  ]) {
    expect(codeOf(typed)).toBe('insecure_address');
  }
});

test('a trial on a private network is allowed, and marked as not encrypted', () => {
  const trial = { allowPrivateNetwork: true };
  expect(codeOf('http://192.168.1.5:4300', trial).unencrypted).toBe(true);
  expect(codeOf('http://172.32.0.1', trial)).toBe('insecure_address');
});
