/** The other parts of src/ that each part may import. */
const MAY_IMPORT = {
  diary: ['memoize'],
  graphics: ['memoize', 'diary'],
  i18n: ['diary', 'device'],
  db: ['diary', 'device', 'batches'],
  chart: ['graphics', 'diary', 'i18n'],
  report: ['diary', 'i18n', 'chart', 'graphics', 'device', 'memoize', 'batches'],
  transfer: ['diary', 'memoize', 'batches'],
  store: ['diary', 'i18n', 'db', 'transfer', 'device', 'batches'],
  ui: ['diary', 'i18n', 'graphics', 'device'],
  screens: [
    'diary',
    'i18n',
    'ui',
    'store',
    'chart',
    'graphics',
    'report',
    'transfer',
    'device',
    'batches',
  ],
  phone: ['device'],
};

module.exports = {
  forbidden: [
    { name: 'no-cycles', from: {}, to: { circular: true } },
    {
      name: 'no-stand-ins-in-the-app',
      from: { path: '^(src/|modules/|index)' },
      to: { path: '^(dev|test|bench)/' },
    },
    {
      name: 'adapters-are-handed-in',
      from: { path: '^src/(?!phone/)' },
      to: { path: '^src/phone/' },
    },
    {
      name: 'rules-are-pure',
      from: { path: '^src/diary/' },
      to: { path: '^node_modules/(?!(@types/)?luxon/)' },
    },
    {
      name: 'sql-only-in-db',
      from: { path: '^src/(?!db/)' },
      to: { path: '^node_modules/kysely/' },
    },
    ...Object.entries(MAY_IMPORT).map(([part, others]) => ({
      name: `imports-of-${part}`,
      from: { path: `^src/${part}/` },
      to: { path: `^src/(?!(${[part, ...others].join('|')})[/.])` },
    })),
  ].map((rule) => ({ severity: 'error', ...rule })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
