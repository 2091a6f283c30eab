const resolve = require('@react-native/jest-preset/jest/resolver')
const { isLeftOut } = require('./leftOut')

const EMPTY = require.resolve('metro-runtime/src/modules/empty-module.js')

/** The tests run without what the bundles leave out. */
module.exports = (name, options) => (isLeftOut(name, options.basedir) ? EMPTY : resolve(name, options))
