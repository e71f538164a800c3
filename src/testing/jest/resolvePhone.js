const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const { isUnusedImport } = require('../../../scripts/lib/unusedImports');

/** Leaves out what the bundles leave out, so that a test fails where a phone would. */
module.exports = (name, options) =>
  isUnusedImport(name, options.basedir)
    ? require.resolve('./emptyModule')
    : resolveWithWorklets(name, options);
