const { execFileSync } = require('node:child_process');

const { withDangerousMod } = require('expo/config-plugins');

function applyPatches(config) {
  const cwd = config.modRequest.projectRoot;
  const command = [require.resolve('patch-package/index.js'), '--error-on-fail'];
  execFileSync(process.execPath, command, { cwd, stdio: 'inherit' });
  return config;
}

/** Applies `patches/` when a native project is generated, since an install may skip its scripts. */
module.exports = (config) =>
  withDangerousMod(withDangerousMod(config, ['android', applyPatches]), ['ios', applyPatches]);
