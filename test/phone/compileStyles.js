// Prints the app's classes as Metro compiles them for a phone: node compileStyles.js ios|android
process.env.NATIVEWIND_OS = process.argv[2];

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { readFileSync } = require('node:fs');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const tailwind = require('tailwindcss');

postcss([tailwind('./tailwind.config.js')])
  .process(readFileSync('global.css', 'utf8'), { from: 'global.css' })
  .then(({ css }) => {
    const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
    process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, options)));
  });
