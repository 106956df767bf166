/** The commands that export the Android and iOS bundles, and have Hermes compile them. */
import { readFileSync } from 'node:fs';
import { expoOptions, tool } from '../support/commands.js';
import { inProject } from '../support/project.js';

const PLATFORMS = ['android', 'ios'];
const OUTPUT = inProject('mobile/.cache/native');
// Hermes ships no compiler for Linux on Arm.
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
  linux: process.arch === 'x64' && 'linux64-bin/hermesc',
}[process.platform];

function* commands() {
  yield tool(
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT, '--no-bytecode', '--no-minify', '--max-workers', '1'],
  );
  if (!HERMESC) return;
  const hermesc = inProject('node_modules/hermes-compiler/hermesc', HERMESC);
  const { fileMetadata } = JSON.parse(readFileSync(inProject(OUTPUT, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundle = inProject(OUTPUT, fileMetadata[platform].bundle);
    // Expo's own call would also optimise the bytecode, which takes five times as long.
    yield [hermesc, '-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle];
  }
}

/** `{commands, cwd, env}`. Each command is known only once the one before it has run. */
export const nativeBundles = () => ({
  commands: commands(),
  ...expoOptions({ EXPO_OVERRIDE_METRO_CONFIG: inProject('scripts/test/metro.config.cjs') }),
});
