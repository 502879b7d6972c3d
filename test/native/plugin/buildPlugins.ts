import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../support/runCommand';

/** Builds both bundles and installs them under `homeDirectory` as the manual says. */
export function buildPlugins(homeDirectory) {
  // Two test files may build at the same time.
  const runLocked = (...command) => runCommand('flock', ['plugin/desktop', ...command]);
  runLocked('npm', 'run', 'build:plugin');

  const installBundle = format => {
    const directory = path.join(homeDirectory, `.${format}`);
    mkdirSync(directory, { recursive: true });
    runLocked('cp', '-r', `dist/plugins/Twolobe.${format}`, directory);
    return directory;
  };
  return { lv2: installBundle('lv2'), vst3: installBundle('vst3') };
}
