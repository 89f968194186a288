import { ROUTES } from '../routes';

const { readdirSync } = jest.requireActual<{ readdirSync(path: string, options: object): string[] }>('node:fs');

test('every route is behind a session guard', () => {
  const files = readdirSync('app', { recursive: true }).filter((file) => file.endsWith('.tsx'));
  const names = files.map((file) => (file.startsWith('(tabs)') ? '(tabs)' : file.replace('.tsx', '')));
  const routes = new Set(names.filter((name) => !/^[_+]/.test(name)));
  expect([...routes].sort()).toEqual(Object.values(ROUTES).flat().sort());
});
