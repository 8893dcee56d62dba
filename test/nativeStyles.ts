import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Applies the app's stylesheet as a phone does. In other test files `className` has no effect. */
export function enableNativeStyles() {
  const command = ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'];
  const stylesheet = execFileSync('npx', command, {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  setupAllComponents();
  beforeEach(() => {
    registerCSS(stylesheet, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
  });
}
