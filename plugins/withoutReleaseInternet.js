const withAndroidFile = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

// `blockedPermissions` also applies to debug builds, which need INTERNET to reach Metro.
module.exports = function withoutReleaseInternet(config) {
  return withAndroidFile(config, 'app/src/release/AndroidManifest.xml', RELEASE_MANIFEST);
};
