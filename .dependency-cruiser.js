const matchDirectories = (...names) => `^src/(${names.join('|')})/`;
const testFile = '\\.test\\.tsx?$';

function forbidImports(name, fromDirectories, toDirectories) {
  return {
    name,
    severity: 'error',
    from: { path: matchDirectories(...fromDirectories), pathNot: testFile },
    to: { path: matchDirectories(...toDirectories) },
  };
}

const core = ['astronomy', 'catalog', 'orientation', 'text'];
const interfaceTier = ['screens', 'features', 'components'];

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'product-excludes-dev-and-test',
      severity: 'error',
      from: { path: '^(src/|server/|index\\.ts)', pathNot: testFile },
      to: { path: '^(dev|test|e2e|bench)/' },
    },
    forbidImports('core-is-lowest', core, [
      ...interfaceTier,
      ...['state', 'storage', 'rendering', 'api', 'services'],
    ]),
    forbidImports('services-below-storage', ['services'], [...interfaceTier, 'state', 'storage']),
    forbidImports('data-below-state', ['storage', 'api', 'rendering'], [...interfaceTier, 'state']),
    forbidImports('state-below-components', ['state'], interfaceTier),
    forbidImports('components-below-features', ['components'], ['screens', 'features']),
    forbidImports('features-below-screens', ['features'], ['screens']),
    {
      name: 'feature-imported-through-index',
      severity: 'error',
      from: { path: '^src/(features/[^/]+|screens|navigation)/', pathNot: testFile },
      to: { path: '^src/features/', pathNot: ['^src/$1/', '^src/features/[^/]+/index\\.ts$'] },
    },
    {
      name: 'core-excludes-react-and-expo',
      severity: 'error',
      from: { path: matchDirectories(...core, 'rendering', 'api'), pathNot: testFile },
      to: { path: 'node_modules/(@?react|@?expo)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
