// A real IMAP server on loopback, with one mailbox of its own.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { ImapFlow } from 'imapflow';
import { createTransport } from 'nodemailer';

const DOVECOT = '/usr/sbin/dovecot';
export const hasDovecot = existsSync(DOVECOT) && existsSync('/usr/lib/dovecot/imap');

const USER = 'payables@example.test';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await new Promise((closed) => probe.close(closed));
  return port;
}

function configuration(folder, port, pass) {
  const { uid, gid, username } = userInfo();
  // Dovecot will not keep mail as root. For anyone else, every process must stay that user.
  const owner = uid === 0 ? 'uid=65534 gid=65534' : `uid=${uid} gid=${gid}`;
  const unprivileged = `default_internal_user = ${username}
default_login_user = ${username}
default_internal_group = ${gid}`;
  return `${uid === 0 ? '' : unprivileged}
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
protocols = imap
listen = 127.0.0.1
ssl = no
first_valid_uid = 1
mail_location = maildir:${folder}/mail/box
mail_fsync = never
passdb {
  driver = static
  args = password=${pass}
}
userdb {
  driver = static
  args = ${owner} home=${folder}/mail
}
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
}
`;
}

export async function startDovecot() {
  const [port, pass, folder] = [await freePort(), randomUUID(), await mkdtemp(join(tmpdir(), 'payables-imap-'))];
  await mkdir(join(folder, 'mail'));
  await Promise.all([chmod(folder, 0o755), chmod(join(folder, 'mail'), 0o777)]);
  await writeFile(join(folder, 'dovecot.conf'), configuration(folder, port, pass));
  const dovecot = spawn(DOVECOT, ['-F', '-c', join(folder, 'dovecot.conf')], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(dovecot, 'exit');

  async function asOwner(work) {
    const client = new ImapFlow({ host: '127.0.0.1', port, secure: false, auth: { user: USER, pass }, logger: false });
    await client.on('error', () => {}).connect();
    return work(client).finally(() => client.logout());
  }
  async function stop() {
    dovecot.kill();
    await exited;
    await rm(folder, { recursive: true, maxRetries: 5 });
  }
  for (let tries = 1; ; tries++) {
    const error = await asOwner(async () => undefined).catch((refusal) => refusal);
    if (!error) break;
    if (error.code !== 'ECONNREFUSED' || tries === 100) throw await stop().then(() => error);
    await pause(100);
  }

  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const compose = async (letter) => (await composer.sendMail({ from: 'billing@kestrel.example', ...letter })).message;
  return {
    url: `imap://${encodeURIComponent(USER)}:${pass}@127.0.0.1:${port}`,
    asOwner,
    compose,
    /** Takes a message's bytes, or a letter as nodemailer describes it. */
    async deliver(letter) {
      const message = Buffer.isBuffer(letter) ? letter : await compose(letter);
      await asOwner((client) => client.append('INBOX', message));
    },
    stop,
  };
}
