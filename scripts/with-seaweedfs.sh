#!/usr/bin/env bash
# Runs a command with TEST_S3_URL and its keys set to a bucket in a throwaway SeaweedFS on loopback.
# It takes `weed` from PATH, or else installs it from conda-forge with micromamba.
set -euo pipefail

cache=$(cd "$(dirname "$0")/.." && pwd)/.cache/seaweedfs
PATH=$PATH:$cache/bin
if ! command -v weed >/dev/null; then
  command -v micromamba >/dev/null || { echo 'Install SeaweedFS (weed) or micromamba first.' >&2; exit 1; }
  micromamba create --yes --quiet --prefix "$cache" --channel conda-forge seaweedfs
fi

folder=$(mktemp -d)
read -ra ports < <(node -e "
  const probes = Array.from({ length: 8 }, () => net.createServer().listen(0, '127.0.0.1'));
  Promise.all(probes.map((probe) => events.once(probe, 'listening'))).then(() => {
    console.log(probes.map((probe) => probe.address().port).join(' '));
    process.exit();
  });")
export TEST_S3_URL=http://127.0.0.1:${ports[6]}/payables TEST_S3_ACCESS_KEY=payables TEST_S3_SECRET_KEY=${folder##*.}
cat >"$folder/s3.json" <<JSON
{"identities": [{"name": "payables", "actions": ["Admin", "Read", "Write"],
  "credentials": [{"accessKey": "$TEST_S3_ACCESS_KEY", "secretKey": "$TEST_S3_SECRET_KEY"}]}]}
JSON

weed -logdir="$folder" server -dir="$folder" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.port="${ports[0]}" -master.port.grpc="${ports[1]}" -master.volumeSizeLimitMB=64 \
  -volume.port="${ports[2]}" -volume.port.grpc="${ports[3]}" -volume.max=32 \
  -filer.port="${ports[4]}" -filer.port.grpc="${ports[5]}" -filer.localSocket="$folder/filer.sock" \
  -s3 -s3.port="${ports[6]}" -s3.port.grpc="${ports[7]}" -s3.port.iceberg=0 -s3.localSocket="$folder/s3.sock" \
  -s3.config="$folder/s3.json" >"$folder/log" 2>&1 &
weed=$!
trap 'kill -KILL "$weed"; wait "$weed" 2>/dev/null || true; rm -rf "$folder"' EXIT

# It listens some time before it can store a file.
node --input-type=module -e "
  import { AwsClient } from 'aws4fetch';
  const { TEST_S3_URL: url, TEST_S3_ACCESS_KEY: accessKeyId, TEST_S3_SECRET_KEY: secretAccessKey } = process.env;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', region: 'us-east-1', retries: 0 });
  const put = (address, body) => client.fetch(address, { method: 'PUT', body }).then(({ ok }) => ok, () => false);
  for (let tries = 0; tries < 240; tries++) {
    await put(url);
    if (await put(url + '/ready', 'ready')) process.exit();
    await new Promise((later) => setTimeout(later, 500));
  }
  process.exit(1);" || { tail "$folder/log" >&2; exit 1; }

"$@"
