import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { readSettings } from '#platform/settings';

/** A new database on the PostgreSQL server at TEST_DATABASE_URL, where that is set. */
async function newDatabaseUrl() {
  if (!process.env.TEST_DATABASE_URL) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
}

/** A folder of its own in the bucket at TEST_S3_URL, where that is set, and a key that servers can share. */
const sharedStore = ({ TEST_S3_URL, TEST_S3_ACCESS_KEY, TEST_S3_SECRET_KEY } = process.env) =>
  TEST_S3_URL && {
    S3_URL: `${TEST_S3_URL}/${randomUUID()}`,
    S3_ACCESS_KEY: TEST_S3_ACCESS_KEY,
    S3_SECRET_KEY: TEST_S3_SECRET_KEY,
    SECRET_KEY: randomBytes(64).toString('base64'),
  };

export const newFolder = () => mkdtemp(join(tmpdir(), 'payables-test-'));

/** Settings for an installation that does not exist yet. */
export const newSettings = async (variables = {}) =>
  readSettings('real', {
    DATA_DIR: await newFolder(),
    DATABASE_URL: await newDatabaseUrl(),
    OPEN_SIGN_UP: 'true',
    ...sharedStore(),
    ...variables,
  });
