import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const { TEST_POSTGRES_URL: postgresUrl, TEST_DEBIAN_TOOLS: hasTools } = process.env;

const ON_POSTGRES = 'backend/**/*.postgres.test.ts';
// These start Kannel, nginx or a PostgreSQL of their own, from Debian's packages.
const WITH_TOOLS = 'backend/**/*.debian.test.ts';

const project = (name: string, include: string[], exclude: string[] = [], env = {}) => ({
  // Each test makes its own app and database, so files can share a process and its imports.
  test: { name, include, exclude, env, isolate: false, testTimeout: 60_000, hookTimeout: 60_000 },
});

const projects = [
  project('rules', ['contract/**/*.test.ts', 'e2e/**/*.test.ts']),
  project('sqlite', ['backend/**/*.test.ts'], [ON_POSTGRES, WITH_TOOLS]),
];

if (postgresUrl) {
  const env = { TEST_DATABASE_URL: postgresUrl };
  projects.push(project('postgres', ['backend/**/*.test.ts'], [WITH_TOOLS], env));
} else {
  console.log(`Left out, as TEST_POSTGRES_URL is not set: PostgreSQL, and ${ON_POSTGRES}`);
}

if (hasTools) projects.push(project('debian', [WITH_TOOLS]));
else console.log(`Left out, as TEST_DEBIAN_TOOLS is not set: ${WITH_TOOLS}`);

export default defineConfig({ test: { projects, maxWorkers: availableParallelism() } });
