const { withXcodeProject } = require('expo/config-plugins')

/** Hermes leaves its debug data inside the app unless it writes a source map, which Android's release build does by default. */
module.exports = (config) =>
  withXcodeProject(config, (project) => {
    project.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release')
    return project
  })
