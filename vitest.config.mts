import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/**/*.test.ts'],
    setupFiles: ['core/test/seedPropertyTests.ts'],
    // A zone far from UTC exposes calendar dates that shift.
    env: { TZ: 'Pacific/Honolulu' },
    testTimeout: 120_000,
    hookTimeout: 300_000,
  },
});
