const testCode = '(^|/)test/|\\.test\\.tsx?$';
const entryPoints = '^apps/server/src/(main|worker)\\.ts$|^apps/phone/index\\.ts$';

export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'contract-imports-no-app',
      severity: 'error',
      from: { path: '^packages/' },
      to: { path: '^apps/' },
    },
    {
      name: 'apps-do-not-import-each-other',
      severity: 'error',
      from: { path: '^apps/([^/]+)/', pathNot: testCode },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'apps-import-no-development-code',
      severity: 'error',
      from: { path: '^(apps|packages)/', pathNot: testCode },
      to: { path: `^(dev|benchmarks|scripts)/|${testCode}` },
    },
    {
      name: 'only-entry-points-import-adapters',
      severity: 'error',
      from: { path: '^apps/', pathNot: `/src/adapters/|${entryPoints}|${testCode}` },
      to: { path: '^apps/[^/]+/src/adapters/' },
    },
  ],
  options: {
    exclude: '(^|/)(node_modules|dist|\\.expo|\\.data)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
