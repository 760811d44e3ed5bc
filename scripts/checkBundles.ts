/** Exports the iOS and Android bundles, and fails if one is too large or holds anything that must not ship. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { unique } from '@/core/collections';
import { sum } from '@/core/math/numbers';

const OUTPUT = 'dist';
const MOST_BYTES = 40e6;
const UNSHIPPED = /^\/?(dev|test|scripts|bench)\//;
const FONTS_IN_USE = [
  'CuspwrightSymbols',
  'Feather',
  'Manrope_400Regular',
  'Manrope_600SemiBold',
  'NotoSerif_500Medium',
];

/** expo-router's layouts import this on Android for native tabs, which the app does not use. */
const ROUTER_FONT = 'MaterialSymbols_400Regular';

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Shape>(name: string): Shape {
  return JSON.parse(readFileSync(join(OUTPUT, name), 'utf8')) as Shape;
}

const exportArguments = [
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  '--dump-assetmap',
  '--output-dir',
  OUTPUT,
];
// Hermes' compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');
execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const faults = Object.values(readJson<Record<string, { name: string; type: string }>>('assetmap.json'))
  .filter(({ name, type }) => type === 'ttf' && ![...FONTS_IN_USE, ROUTER_FONT].includes(name))
  .map(({ name }) => `the font ${name} is bundled but not used`);

for (const [platform, { bundle, assets }] of Object.entries(
  readJson<Metadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const bytes = sum(
    unique([bundle, ...assets.map(({ path }) => path)]).map((path) => statSync(join(OUTPUT, path)).size),
  );
  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(1)} MB, from ${sources.length} modules and ${assets.length} assets`,
  );

  if (!sources.includes('/Root.tsx'))
    faults.push(`${platform}: the source map does not name files as this check expects`);
  if (bytes > MOST_BYTES) faults.push(`${platform}: over ${MOST_BYTES / 1e6} MB`);
  faults.push(
    ...sources.filter((source) => UNSHIPPED.test(source)).map((source) => `${platform}: holds ${source}`),
  );
}
if (faults.length > 0) throw new Error(faults.join('\n'));
