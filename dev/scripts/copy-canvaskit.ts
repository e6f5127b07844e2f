import { cpSync } from 'node:fs';

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(
    require.resolve(`canvaskit-wasm/bin/full/${fileName}`),
    `${__dirname}/../public/${fileName}`,
  );
}
