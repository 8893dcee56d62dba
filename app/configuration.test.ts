import { spawnSync } from 'node:child_process';

import { parseApiOrigin } from './configuration';

test('an https address loses its surrounding spaces and trailing slash', () => {
  expect(parseApiOrigin(' https://app.example.com/ ')).toBe('https://app.example.com');
});

test.each([undefined, '', 'http://app.example.com', 'app.example.com', 'https://'])(
  'the address %p is refused',
  (apiUrl) => expect(() => parseApiOrigin(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https'),
);

test('the bundler configuration stops a build for an http address with one line', () => {
  const { status, stderr } = spawnSync(process.execPath, ['metro.config.js'], {
    env: { EXPO_PUBLIC_API_URL: 'http://app.example.com' },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toBe(
    'EXPO_PUBLIC_API_URL must be an https:// address, but is "http://app.example.com"\n',
  );
});
