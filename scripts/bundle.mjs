// Builds both release bundles into build/ with the commands that Xcode and Gradle run.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_SIZE_MB = 5.5;
const BYTES_PER_MB = 1_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\//;

const HERMESC_PATHS = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
  win32: 'node_modules/hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(executable, args) {
  execFileSync(executable, args, { stdio: 'inherit' });
}

function buildBundle(platform, bundlePath, sourceMapPath) {
  runCommand(process.execPath, [
    'node_modules/expo/bin/cli',
    'export:embed',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
}

function checkSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development code: ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  const args = ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath];
  runCommand(HERMESC_PATHS[process.platform], args);
}

function checkBytecodeSize(bytecodePath) {
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  const summary = `${bytecodePath} is ${sizeMb.toFixed(2)} MB (limit ${MAX_BYTECODE_SIZE_MB} MB)`;
  if (sizeMb > MAX_BYTECODE_SIZE_MB) {
    throw new Error(summary);
  }
  console.log(summary);
}

mkdirSync('build', { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `build/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `build/${platform}.hbc`;
  buildBundle(platform, bundlePath, sourceMapPath);
  checkSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  checkBytecodeSize(bytecodePath);
}
