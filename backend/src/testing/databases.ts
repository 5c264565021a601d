import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { newId } from '../platform';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and, given a PostgreSQL server's URL, an empty database there. */
export async function createScratchData(serverUrl = process.env.TEST_DATABASE_URL) {
  const env: { DATA_DIR: string; DATABASE_URL?: string } = {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'citylife-')),
  };
  const name = `citylife_test_${newId()}`;
  if (serverUrl) {
    await administer(serverUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(serverUrl), { pathname: name }).href;
  }
  return {
    env,
    async remove() {
      if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
