import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './openapi.yaml',
  output: {
    path: 'src/generated',
    entryFile: false,
    postProcess: ['prettier'],
  },
  plugins: ['@hey-api/typescript', { name: 'zod', responses: false }],
});
