import { requireProductionModules } from './productionModules';

function checkModules(...modulePaths: string[]) {
  return () => requireProductionModules('ios', '/index.ts', ['/index.ts', ...modulePaths]);
}

test.each(['/dev/emulators.ts', 'test/fakes/billing.ts', '/domain/lists.test.ts'])(
  'a bundle that contains %s is rejected',
  (modulePath) => {
    expect(checkModules(modulePath)).toThrow(modulePath);
  },
);

test('a package directory named dev is accepted', () => {
  expect(checkModules('/src/App.tsx', '/node_modules/example/dev/index.js')).not.toThrow();
});

test('a module list without the entry point is rejected', () => {
  expect(() => requireProductionModules('ios', '/index.ts', [])).toThrow('lacks /index.ts');
});
