// Preloaded into the reader's process and its worker threads. Refuses and notes every attempt to reach a network.
const { appendFileSync } = require('node:fs');
const dgram = require('node:dgram');
const dns = require('node:dns');
const net = require('node:net');

const note = (line) => appendFileSync(process.env.CONNECTION_LOG, `${line}\n`);
const refuse = (what) => () => {
  note(what);
  throw new Error(`${what} is not allowed while reading`);
};

const connect = net.Socket.prototype.connect;
net.Socket.prototype.connect = function (...input) {
  const [target] = input.flat();
  // tsx looks for its parent on a local pipe, which is no network.
  return target?.path ? connect.apply(this, input) : refuse('connect')();
};
dgram.Socket.prototype.send = refuse('datagram');
dns.lookup = refuse('lookup');
globalThis.fetch = refuse('fetch');

// Native code is out of sight from here, so the switch that silences the OCR runtime is checked as it loads.
const dlopen = process.dlopen;
process.dlopen = (module, path, ...flags) => {
  if (path.includes('onnxruntime')) note(`telemetry ${process.env.ORT_DISABLE_TELEMETRY === '1' ? 'off' : 'on'}`);
  return dlopen(module, path, ...flags);
};
