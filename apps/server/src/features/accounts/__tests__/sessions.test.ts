import { describe, expect, test } from 'vitest';
import { PASSWORD, Colleague, signUp, useServer } from '#testing';

const server = useServer();
const MINUTE = 60_000;

const attempt = (path, body) => new Colleague(server.url).try('POST', path, body);
const signIn = (email, password = PASSWORD) => attempt('/auth/sign-in', { email, password });
const refresh = ({ refreshToken }, attemptId?) => attempt('/auth/refresh', { refreshToken, attemptId });
const isSignedIn = async (session) => (await new Colleague(server.url, session).try('GET', '/me')).status === 200;

describe('signing in', () => {
  test('takes the email in any case, and shows no hash', async () => {
    const { email, user } = await signUp(server.url, 'Nina');
    const { body } = await signIn(email.toUpperCase());
    expect(body.user).toEqual(user);
    expect(JSON.stringify(body)).not.toContain('argon2');
    expect(await isSignedIn(body)).toBe(true);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const { email } = await signUp(server.url, 'Nina');
    const wrong = await signIn(email, 'not the password');
    expect(wrong).toMatchObject({ status: 401, codes: ['wrong_password'] });
    expect(await signIn('nobody@example.test')).toEqual(wrong);
  });

  test('locks for 15 minutes after ten misses, in parallel and across a restart', async () => {
    const { email } = await signUp(server.url, 'Nina');
    const misses = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'not the password')));
    expect(misses.filter(({ status }) => status === 401)).toHaveLength(10);
    await server.restart();
    expect(await signIn(email)).toMatchObject({ status: 429, codes: ['too_many_attempts'] });
    server.passMs(16 * MINUTE);
    expect((await signIn(email)).status).toBe(200);
  });

  test('forgets earlier misses after a success', async () => {
    const { email } = await signUp(server.url, 'Nina');
    for (let round = 0; round < 2; round++) {
      await Promise.all(Array.from({ length: 6 }, () => signIn(email, 'not the password')));
      expect((await signIn(email)).status).toBe(200);
    }
  });
});

describe('a session', () => {
  test('needs a refresh after 15 minutes, and ends after 30 idle days', async () => {
    const first = await signUp(server.url, 'Nina');
    server.passMs(16 * MINUTE);
    expect(await isSignedIn(first)).toBe(false);
    const { body: second } = await refresh(first);
    expect(await isSignedIn(second)).toBe(true);
    server.passMs(31 * 24 * 60 * MINUTE);
    expect((await refresh(second)).status).toBe(401);
  });

  test('ends when a refresh token is used twice, and leaves other sessions alone', async () => {
    const first = await signUp(server.url, 'Nina');
    const { body: elsewhere } = await signIn(first.email);
    const { body: second } = await refresh(first, 'one');
    expect((await refresh(first, 'another')).status).toBe(401);
    expect(await isSignedIn(second)).toBe(false);
    expect((await refresh(second)).status).toBe(401);
    expect(await isSignedIn(elsewhere)).toBe(true);
  });

  test('gives a retry the answer that it lost, until the next token is used', async () => {
    const first = await signUp(server.url, 'Nina');
    const [lost, retried] = await Promise.all([refresh(first, 'one'), refresh(first, 'one')]);
    expect(retried).toEqual(lost);
    expect(await isSignedIn(retried.body)).toBe(true);
    expect((await refresh(retried.body)).status).toBe(200);
    expect((await refresh(first, 'one')).status).toBe(401);
  });

  test('ends at sign-out', async () => {
    const session = await signUp(server.url, 'Nina');
    await session.post('/auth/sign-out', { refreshToken: session.refreshToken });
    expect(await isSignedIn(session)).toBe(false);
    expect((await refresh(session)).status).toBe(401);
  });

  test('survives a password change only where the change was made', async () => {
    const here = await signUp(server.url, 'Nina');
    const { body: elsewhere } = await signIn(here.email);
    const password = 'walnut dovetail morning';
    const refused = await here.try('PUT', '/me/password', { currentPassword: 'a guess', password });
    expect(refused).toMatchObject({ status: 422, body: { reasons: [{ field: 'currentPassword' }] } });

    await here.put('/me/password', { currentPassword: PASSWORD, password });
    expect([await isSignedIn(here), await isSignedIn(elsewhere)]).toEqual([true, false]);
    expect([(await signIn(here.email)).status, (await signIn(here.email, password)).status]).toEqual([401, 200]);
  });
});
