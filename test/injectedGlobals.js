/**
 * Looking up a global is slow in Jest's sandbox, and React and Kysely do it for every node.
 * Symbol is left out, because react-native-svg declares a class of that name.
 */
exports.INJECTED_GLOBALS = [
  'Array',
  'Boolean',
  'Error',
  'JSON',
  'Map',
  'Math',
  'Number',
  'Object',
  'Promise',
  'Set',
  'String',
  'globalThis',
];
