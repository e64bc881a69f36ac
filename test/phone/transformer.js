const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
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
  return require(babelJestPath).createTransformer({ ...options, plugins: [compileDynamicImport] });
}

/**
 * jest-expo's Babel transform for `platform`, with a cheaper cache key. babel-jest's key loads
 * Babel and resolves its configuration for each file, and contains the checkout's absolute path.
 */
exports.createTransformer = ({ platform }) => {
  let presetTransformer;
  return {
    getCacheKey: (source, file, { config, instrument }) =>
      hashParts([
        TOOLCHAIN_HASH,
        platform,
        instrument,
        path.relative(config.rootDir, file),
        source,
      ]),
    process(...parameters) {
      presetTransformer ??= loadPresetTransformer(platform);
      return presetTransformer.process(...parameters);
    },
  };
};
