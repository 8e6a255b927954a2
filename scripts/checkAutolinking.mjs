// Runs the steps of a native build that need no platform SDK: autolinking and codegen.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';

function runNode(scriptPath, args) {
  return execFileSync(process.execPath, [scriptPath, ...args], { encoding: 'utf8' });
}

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runNode('node_modules/expo/bin/autolinking', args));
}

function readPackageJson(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** Every native dependency of the app supports Android, so that directory identifies one. */
function listNativeDependencies() {
  const packageNames = Object.keys(readPackageJson('.').dependencies);
  return packageNames.filter(name => existsSync(`node_modules/${name}/android`));
}

function checkAutolinking(platform, packageNames) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const linkedNames = [...Object.keys(dependencies), ...modules.map(module => module.packageName)];

  const missingNames = packageNames.filter(name => !linkedNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`Autolinking for ${platform} omits ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: autolinked ${packageNames.length} dependencies`);
}

function checkCodegen(platform, packageNames) {
  const outputDirectory = `build/codegen/${platform}`;
  rmSync(outputDirectory, { recursive: true, force: true });
  runNode('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    // Without this flag, React Native's own interfaces are written to node_modules.
    '--forceOutputPath',
  ]);

  const outputNames = readdirSync(outputDirectory, { recursive: true }).map(path =>
    basename(path, '.h'),
  );
  const specNames = packageNames.flatMap(
    name => readPackageJson(`node_modules/${name}`).codegenConfig?.name ?? [],
  );
  const missingNames = specNames.filter(name => !outputNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(`Codegen for ${platform} has no output for ${missingNames.join(', ')}`);
  }
  console.log(`${platform}: generated ${specNames.length} native interfaces`);
}

const nativeDependencies = listNativeDependencies();
for (const platform of ['android', 'ios']) {
  checkAutolinking(platform, nativeDependencies);
  checkCodegen(platform, nativeDependencies);
}
