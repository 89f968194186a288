import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,trials/access,trials/simulation}/**/__tests__/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file starts a server and database of its own, so files can share loaded modules.
    isolate: false,
  },
});
