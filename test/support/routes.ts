import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.join(__dirname, '../../mobile/app');

/** Groups and index files add no segment to a route. */
const HIDDEN_SEGMENT = /^(\(.+\)|index)$/;

/** Lists the screen files in mobile/app without their extension, such as `(app)/bills/index`. */
export function listScreenFiles(): string[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\.tsx$/, '').replaceAll(path.sep, '/'));
}

/** Lists the route of every screen, such as `/bills/[id]/edit`. */
export function listRoutes(): string[] {
  return listScreenFiles()
    .map((file) => {
      const segments = file
        .split('/')
        .filter((segment) => !HIDDEN_SEGMENT.test(segment));
      return `/${segments.join('/')}`;
    })
    .sort();
}
