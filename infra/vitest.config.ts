import { defineConfig } from 'vitest/config';

// Apart from the other tests, because installing the package may compile SQLite.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    testTimeout: 120_000,
    hookTimeout: 900_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
