import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

test('only an alert is announced to the screen reader', async () => {
  await render(
    <>
      <Text>Password</Text>
      <Text role="alert">Use at least 8 characters</Text>
    </>,
  );

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Use at least 8 characters'],
  ]);
});
