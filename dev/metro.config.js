const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];

// The app requires mediabunny and the AAC encoder imports it. On the web these resolve to two
// builds, which report a conflict. Both get the ES module build, which is the one on phones.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'mediabunny' ? { ...context, isESMImport: true } : context,
    moduleName,
    platform,
  );

module.exports = config;
