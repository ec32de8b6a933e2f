const path = require('node:path');
const resolve = require('@react-native/jest-preset/jest/resolver');

const SOURCE = path.resolve(__dirname, '../../../../src');

// As in Metro. A package's `main` is built without its native views' descriptions.
const packageFilter = manifest => typeof manifest['react-native'] === 'string' ? { ...manifest, main: manifest['react-native'] } : manifest;

module.exports = (request, given) => {
  const options = { ...given, packageFilter };
  // As in Metro, the app gets the components that understand `className`.
  if (request === 'react-native' && options.basedir.startsWith(SOURCE))
    return resolve('uniwind/components', options);
  // Worklets run on the JavaScript thread, since the UI runtime is native.
  if (`${options.basedir} ${request}`.includes('react-native-worklets'))
    return resolve(request, { ...options, extensions: options.extensions?.filter(extension => !extension.includes('native')) });
  return resolve(request, options);
};
