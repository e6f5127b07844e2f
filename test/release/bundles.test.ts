import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUNDLE_DIRECTORY = join(__dirname, '../../mobile/dist/_expo/static/js');
const RELEASE_SOURCE = /^\/(core|contracts|mobile)\//;

/** Returns the bundle's modules that are not dependencies, by path from the repository root. */
function listProjectSources(platform) {
  const directory = join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(join(directory, fileName), 'utf8')).sources,
    )
    .filter((path) => path.startsWith('/') && !path.includes('/node_modules/'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const sources = listProjectSources(platform);

  test('holds the release entry point', () => {
    expect(sources).toContain('/mobile/index.tsx');
  });

  test('holds nothing from dev/, test/ or any other directory that does not ship', () => {
    expect(sources.filter((path) => !RELEASE_SOURCE.test(path))).toEqual([]);
  });

  test('holds no test file', () => {
    expect(sources.filter((path) => path.includes('.test.'))).toEqual([]);
  });
});
