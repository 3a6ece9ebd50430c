import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/sdk', operations: { strategy: 'single', containerName: 'Api' } },
    '@hey-api/typescript',
    { name: 'zod', requests: false, responses: false, dates: { offset: true } },
  ],
});
