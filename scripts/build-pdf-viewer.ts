/** Bundles pdf-viewer/ and pdf.js into one HTML asset that works offline. Runs after install. */
import { mkdirSync, writeFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { colors } from '../theme';

const { outputFiles } = buildSync({
  entryPoints: ['pdf-viewer/main.ts'],
  bundle: true,
  minify: true,
  format: 'esm',
  target: ['chrome100', 'safari16'],
  write: false,
});

mkdirSync('assets/generated', { recursive: true });
writeFileSync(
  'assets/generated/pdf-viewer.html',
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<title>PDF</title>
<style>
  body { margin: 0; padding: 4px 12px 32px; background: ${colors.input}; }
  section { margin-top: 12px; background: ${colors.white}; box-shadow: 0 1px 4px ${colors.outline}; }
  canvas { display: block; width: 100%; }
</style>
<body tabindex="0"><script type="module">${outputFiles[0]?.text}</script></body>
</html>`,
);
