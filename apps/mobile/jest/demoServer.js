const { Buffer } = require('node:buffer');
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync, rmSync } = require('node:fs');
const http = require('node:http');
const { tmpdir } = require('node:os');
const { join } = require('node:path');
const { text } = require('node:stream/consumers');
const { AxiosError, getUri } = require('axios').default;

async function freePort() {
  const probe = http.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts the real demo server from its source, with data of its own. */
async function startDemoServer() {
  const [port, folder] = [await freePort(), mkdtempSync(join(tmpdir(), 'payables-jest-'))];
  const server = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts', 'demo'], {
    cwd: join(__dirname, '../../..'),
    env: { PORT: String(port), DATA_DIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(server, 'exit');
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => output.includes('is ready') && resolve());
    ended.then(() => reject(new Error('The demo server ended before it was ready.')));
  });
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      server.kill('SIGKILL');
      await ended;
      rmSync(folder, { recursive: true });
    },
  };
}

const PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8/5+hHgAHggJ/PchI7wAAAABJRU5ErkJggg==';
const UPLOAD = Buffer.concat([
  Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="page"\r\n\r\n'),
  Buffer.from(PIXEL, 'base64'),
  Buffer.from('\r\n--edge--\r\n'),
]);

/** An axios adapter, since React Native's XMLHttpRequest has no network under Jest. */
async function sendThroughNode(config) {
  // A stand-in file has no bytes, so every upload carries one small picture.
  const isUpload = config.data instanceof FormData;
  if (isUpload) config.headers.set('Content-Type', 'multipart/form-data; boundary=edge');
  const request = http.request(getUri(config), { method: config.method, headers: config.headers.toJSON() });
  const [reply] = await once(request.end(isUpload ? UPLOAD : config.data), 'response');
  const response = { status: reply.statusCode, statusText: '', headers: {}, data: await text(reply), config };
  if (response.status < 300) return response;
  throw new AxiosError(`Status ${response.status}`, undefined, config, request, response);
}

module.exports = { sendThroughNode, startDemoServer, utf8Bytes: (words) => Buffer.byteLength(words) };
