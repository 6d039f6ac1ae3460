// npm runs this before it packs the project or installs it from a git URL, and both need a build.
// It also runs it after an install in this checkout, which should not wait for one.
// Plain JavaScript, because a global install gets here with none of the build tools.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { env } = process;
const globally = env.npm_config_global === 'true';
const packing = ['pack', 'publish'].includes(env.npm_command ?? '');
const forAnother = realpathSync(env.npm_config_local_prefix ?? '.') !== realpathSync('.');
const fromGit = Boolean(env._PACOTE_NO_PREPARE_);

if (globally && fromGit && env.npm_config_install_links !== 'true') {
  // npm would report success, and leave a link to the temporary clone that it then deletes.
  console.error('To install globally from a git URL, add --install-links to the same command.');
  process.exit(1);
}

if (packing || globally || forAnother) {
  const inThisFolder = { ...env, npm_config_global: 'false', npm_config_install_links: 'false' };
  execSync('npm run --silent build', { env: inThisFolder, stdio: 'inherit' });
}
