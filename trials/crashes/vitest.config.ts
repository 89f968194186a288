import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['trials/crashes/__tests__/*.test.ts'],
    reporters: 'verbose',
    testTimeout: 240_000,
    fileParallelism: false,
    expect: { poll: { timeout: 30_000 } },
  },
});
