const { withXcodeProject } = require('expo/config-plugins');

const PHASE_TYPE = 'PBXShellScriptBuildPhase';
const PHASE_NAME = 'Disallow cleartext traffic in release builds';
const SHELL_SCRIPT = `if [ "$CONFIGURATION" != "Debug" ]; then
  /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking false" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
`;

/**
 * A debug build needs NSAllowsLocalNetworking to reach Metro over HTTP, and all configurations
 * share one Info.plist, so a build phase turns the exception off in the others.
 */
module.exports = function withReleaseTransportSecurity(appConfig) {
  return withXcodeProject(appConfig, (config) => {
    const project = config.modResults;
    if (!project.pbxItemByComment(PHASE_NAME, PHASE_TYPE)) {
      project.addBuildPhase([], PHASE_TYPE, PHASE_NAME, project.getFirstTarget().uuid, {
        shellPath: '/bin/sh',
        shellScript: SHELL_SCRIPT,
        // Declaring the input makes Xcode run the phase after it has written the file.
        inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
      });
    }
    return config;
  });
};
