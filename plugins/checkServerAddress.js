// Run by Gradle and Xcode before a release build, in the project's root.
const { createRequire } = require('node:module');

// Expo's own reader, so that this sees the same `.env` files as the bundle will.
const { loadProjectEnv } = createRequire(require.resolve('expo/package.json'))('@expo/env');

loadProjectEnv(process.cwd(), { mode: 'production', silent: true });
const address = process.env.EXPO_PUBLIC_API_URL ?? '';

if (!/^https?:\/\//.test(address) || !URL.canParse(address)) {
  const problem = address ? `is "${address}", which is not a web address` : 'is not set';
  // Xcode shows a line that starts with "error:" as the reason why the build failed.
  console.error(
    `error: EXPO_PUBLIC_API_URL ${problem}. A release build needs the server's address. ` +
      "Put it in the environment, or in a .env file in the project's root: " +
      'EXPO_PUBLIC_API_URL=https://durus.example.org',
  );
  process.exit(1);
}
