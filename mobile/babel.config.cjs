const fs = require('node:fs');
const path = require('node:path');
const { parseApiUrl } = require('./src/native/apiUrl.js');

const RELEASE_ENV_PATH = path.join(__dirname, '.env.production');

/** Fails the build rather than the installed app. The environment takes precedence over the file. */
function validateReleaseApiUrl() {
  if (fs.existsSync(RELEASE_ENV_PATH)) {
    process.loadEnvFile(RELEASE_ENV_PATH);
  }
  parseApiUrl(process.env.API_URL, { allowHttp: false });
}

module.exports = api => {
  if (api.env('production')) {
    validateReleaseApiUrl();
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'module:react-native-dotenv',
        { path: path.join(__dirname, '.env'), allowlist: ['API_URL'], quiet: true },
      ],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
    // Metro handles import() itself; Jest needs it as require().
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
