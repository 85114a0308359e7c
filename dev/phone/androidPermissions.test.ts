import { existsSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

const permissionsIn = manifest =>
  readFileSync(manifest, 'utf8').match(/android\.permission\.\w+/g) ?? [];

test('our manifest keeps or removes, by name, each permission that a library asks for', () => {
  const askedFor = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(permissionsIn);
  const decided = permissionsIn('android/app/src/main/AndroidManifest.xml');

  expect(askedFor).toContain('android.permission.SCHEDULE_EXACT_ALARM');
  expect(askedFor.filter(permission => !decided.includes(permission))).toEqual([]);
});
