import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTES_DIRECTORY = path.join(__dirname, '../../mobile/app');

/** Groups and index files add no segment to a route. */
const HIDDEN_SEGMENT = /^(\(.+\)|index)$/;

/** Lists the route of every screen file in mobile/app, such as `/bills/[id]/edit`. */
export function listRoutes(): string[] {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => {
      const segments = file
        .replace(/\.tsx$/, '')
        .split(path.sep)
        .filter((segment) => !HIDDEN_SEGMENT.test(segment));
      return `/${segments.join('/')}`;
    })
    .sort();
}
