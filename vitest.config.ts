import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/*,apps/server,trials/access,trials/simulation}/**/__tests__/*.test.ts'],
    // Only to end a hang. The random months take over a minute on PostgreSQL and two busy cores.
    testTimeout: 300_000,
    hookTimeout: 120_000,
    // Each file starts a server and database of its own, so files can share loaded modules.
    isolate: false,
  },
});
