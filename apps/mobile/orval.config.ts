import { defineConfig } from 'orval';

const input = '../../server/openapi.json';

export default defineConfig({
  endpoints: {
    input,
    output: {
      client: 'axios-functions',
      mode: 'split',
      target: 'src/api/generated/endpoints.ts',
      prettier: true,
      override: { mutator: { path: 'src/api/sendRequest.ts', name: 'sendRequest' } },
    },
  },
  // Forms take their length limits from here, so each limit is declared on the server only.
  requestSchemas: {
    input,
    output: {
      client: 'zod',
      target: 'src/api/generated/requestSchemas.ts',
      prettier: true,
      override: {
        zod: {
          generate: { body: true, response: false, query: false, param: false, header: false },
        },
      },
    },
  },
});
