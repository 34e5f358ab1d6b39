const { withAppBuildGradle, withXcodeProject } = require('expo/config-plugins');

const SCRIPT = 'plugins/checkServerAddress.js';
const PHASE = "Check the server's address";

const GRADLE_TASK = `
def serverAddressCheck = tasks.register("checkServerAddress", Exec) {
    workingDir rootDir.parentFile
    commandLine "node", "${SCRIPT}"
}
tasks.configureEach { task ->
    if (task.name ==~ /pre.*ReleaseBuild/) {
        task.dependsOn(serverAddressCheck)
    }
}
`;

const XCODE_SCRIPT = [
  'case "$CONFIGURATION" in *Debug*) exit 0 ;; esac',
  'cd "$PROJECT_DIR"',
  'for file in .xcode.env .xcode.env.local; do [ -f "$file" ] && . "./$file"; done',
  `cd .. && "$NODE_BINARY" ${SCRIPT}`,
].join('; ');

const withGradleCheck = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SCRIPT)) gradle.modResults.contents += GRADLE_TASK;
    return gradle;
  });

const withXcodeCheck = (config) =>
  withXcodeProject(config, (xcode) => {
    const project = xcode.modResults;
    const { uuid, firstTarget } = project.getFirstTarget();
    const phases = firstTarget.buildPhases;
    if (phases.some(({ comment }) => comment === PHASE)) return xcode;
    const options = { shellPath: '/bin/sh', shellScript: XCODE_SCRIPT };
    const added = project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, uuid, options);
    added.buildPhase.alwaysOutOfDate = 1;
    phases.unshift(phases.pop());
    return xcode;
  });

/** Stops Gradle's and Xcode's release builds, before they compile the app, if it has no server. */
module.exports = (config) => withXcodeCheck(withGradleCheck(config));
