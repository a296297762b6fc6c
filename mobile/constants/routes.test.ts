import { readdirSync } from 'node:fs';
import { ROUTES } from './routes';

test('every route file sits behind its group’s guard', () => {
  const files = readdirSync('app', { recursive: true }).filter((name) => /^\(.*\.tsx$/.test(name));
  const guarded = Object.entries(ROUTES).flatMap(([group, names]) =>
    names.map((name) => `(${group})/${name}.tsx`),
  );
  expect(guarded.sort()).toEqual(files.map((name) => name.replaceAll('\\', '/')).sort());
});
