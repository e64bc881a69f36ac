const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const hashParts = (parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const TOOLCHAIN_HASH = hashParts(
  [__filename, require.resolve('../../package-lock.json')].map((file) => readFileSync(file)),
);

/** Metro compiles `import()` itself, so the Babel preset leaves it for Jest, which rejects it. */
const compileDynamicImport = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [specifier] = call.node.arguments;
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${specifier}))`,
      );
    },
  },
});

function loadPresetTransformer(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJestPath, options] = transform['\\.[jt]sx?$'];
  return require(babelJestPath).createTransformer({
    ...options,
    // Metro names the engine too. Without it, classes and async functions are compiled to ES5.
    caller: { ...options.caller, engine: 'hermes' },
    plugins: [compileDynamicImport],
  });
}

/** Another worker may read `filePath` at any moment. */
function writeAtomically(filePath, text) {
  const temporaryPath = `${filePath}.${process.pid}`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, text);
  renameSync(temporaryPath, filePath);
}

/**
 * jest-expo's Babel transform for `platform`, with a cache that all projects share. Jest's own is
 * per project, and babel-jest's key loads Babel and resolves its configuration for each file.
 */
exports.createTransformer = ({ platform }) => {
  let presetTransformer;

  const getCacheKey = (source, file, { config, instrument }) =>
    hashParts([
      TOOLCHAIN_HASH,
      // Outside a release build, Babel inlines the platform only for `process.env.EXPO_OS`.
      source.includes('EXPO_OS') && platform,
      instrument,
      path.relative(config.rootDir, file),
      source,
    ]);

  return {
    getCacheKey,
    process(source, file, options) {
      const cacheKey = getCacheKey(source, file, options);
      const cachePath = path.join(options.config.cacheDirectory, 'dose-diary-babel', cacheKey);
      if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));
      presetTransformer ??= loadPresetTransformer(platform);
      const result = presetTransformer.process(source, file, options);
      writeAtomically(cachePath, JSON.stringify(result));
      return result;
    },
  };
};
