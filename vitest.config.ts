import { defineConfig } from 'vitest/config';

const postgresUrl = process.env.TEST_POSTGRES_URL;
const slow = { testTimeout: 60_000, hookTimeout: 60_000 };
const serverTests = { ...slow, include: ['backend/**/*.test.ts'] };

export default defineConfig({
  test: {
    projects: [
      { test: { ...slow, name: 'rules', include: ['contract/**/*.test.ts', 'e2e/**/*.test.ts'] } },
      { test: { ...serverTests, name: 'sqlite' } },
      ...(postgresUrl
        ? [{ test: { ...serverTests, name: 'postgres', env: { TEST_DATABASE_URL: postgresUrl } } }]
        : []),
    ],
  },
});
