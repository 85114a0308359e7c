/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { codegenConfig } from '../../package.json';
import { bundleProblems, megabytes } from './bundleProblems';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface NativeLibrary {
  name: string;
  platforms: Record<Platform, object | null>;
}

const LEFT_OUT: Record<Platform, string[]> = {
  android: [
    '@invertase/react-native-apple-authentication',
    '@kingstinct/react-native-healthkit',
    '@react-native-healthkit/core',
  ],
  ios: ['@zoontek/react-native-navigation-bar'],
};

const HERMES_BUILDS: Record<string, string> = {
  'darwin-arm64': 'osx-bin',
  'darwin-x64': 'osx-bin',
  'linux-x64': 'linux64-bin',
};

const HOST = 'tidewren.example';
const scratch = mkdtempSync(join(tmpdir(), 'tidewren-phone-'));

/** Metro's cache follows TMPDIR, so it is removed with the rest. */
function run(program: string, args: string[]) {
  const env = { ...process.env, TIDEWREN_HOST: HOST, TMPDIR: scratch };
  const { error, status, stdout, stderr } = spawnSync(program, args, { env, encoding: 'utf8' });
  if (status !== 0) {
    throw error ?? new Error(`${program} ${args.join(' ')} failed:\n${stdout}${stderr}`);
  }
  return stdout;
}

const reactNative = (...args: string[]) => run('node_modules/.bin/react-native', args);

function refuse(heading: string, problems: string[]) {
  if (problems.length > 0) {
    throw new Error([heading, ...problems].join('\n  '));
  }
}

function checkAutolinking(platform: Platform) {
  const libraries = Object.values<NativeLibrary>(JSON.parse(reactNative('config')).dependencies);
  const isLinked = (library: NativeLibrary) => Boolean(library.platforms[platform]);
  const belongs = (library: NativeLibrary) => !LEFT_OUT[platform].includes(library.name);
  refuse(
    `Wrongly linked or left out on ${platform}:`,
    libraries.filter(library => isLinked(library) !== belongs(library)).map(({ name }) => name),
  );
  return `${libraries.filter(isLinked).length} libraries autolinked`;
}

function checkCodegen(platform: Platform) {
  const folder = join(scratch, `codegen-${platform}`);
  // `react-native codegen` does the same, but leaves part of its output in node_modules.
  const log = run(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
    '--forceOutputPath',
  ]);
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  if (!files.some(file => file.includes(codegenConfig.name))) {
    throw new Error(`Codegen wrote no ${codegenConfig.name} for ${platform}:\n${log}`);
  }
  return 'native interfaces generated';
}

const bundlePath = (platform: Platform) => join(scratch, `${platform}.js`);

function checkBundle(platform: Platform) {
  const path = bundlePath(platform);
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  );
  const code = readFileSync(path, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${path}.map`, 'utf8'));
  refuse(`The ${platform} bundle cannot ship:`, bundleProblems({ code, sources }, HOST));
  return `${megabytes(statSync(path).size)} release bundle, with nothing from dev/`;
}

function checkHermes(platform: Platform) {
  const machine = `${process.platform}-${process.arch}`;
  const build = HERMES_BUILDS[machine];
  if (!build) {
    return `bytecode NOT checked: Hermes ships no compiler for ${machine}`;
  }
  const compiler = `node_modules/hermes-compiler/hermesc/${build}/hermesc`;
  const bytecode = join(scratch, `${platform}.hbc`);
  run(compiler, ['-O', '-w', '-emit-binary', '-out', bytecode, bundlePath(platform)]);
  return `${megabytes(statSync(bytecode).size)} of Hermes bytecode`;
}

// Ctrl-C still stops the running step, and this lets us live on to clear up after it.
process.on('SIGINT', () => {});

try {
  for (const check of [checkAutolinking, checkCodegen, checkBundle, checkHermes]) {
    for (const platform of PLATFORMS) {
      console.log(`${platform}: ${check(platform)}`);
    }
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
