import { listScreenFiles } from '../../../../test/support/routes';
import { APP_ROUTE_NAMES } from './app-routes';

test('APP_ROUTE_NAMES guards every screen in app/(app)', () => {
  const routeNames = listScreenFiles()
    .filter((file) => file.startsWith('(app)/'))
    .map((file) => file.replace(/\(tabs\)\/.+/, '(tabs)'));

  expect(new Set(APP_ROUTE_NAMES)).toEqual(new Set(routeNames));
});
