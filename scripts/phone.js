// Serves the API on the local network, and shows a QR code that opens the app in Expo Go.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildIfStale } from './lib/build.js';
import { root, shellOptions, stopWithParent } from './lib/run.js';

const address =
  process.argv[2] ??
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
if (!address) {
  console.error('This computer is on no network. Join the Wi-Fi that the phone is on.');
  process.exit(1);
}

stopWithParent();
await buildIfStale(['server']);
const server = spawn(process.execPath, ['bin/cloud-retail-erp.js'], {
  cwd: root,
  env: { ...process.env, HOST: '0.0.0.0' },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const env = {
  REACT_NATIVE_PACKAGER_HOSTNAME: address,
  API_URL: `http://${address}:${process.env.PORT ?? 4000}`,
};
const expo = spawn(process.execPath, ['../node_modules/expo/bin/cli', 'start', '--go'], {
  ...shellOptions({ cwd: 'mobile', env }),
  shell: false,
  stdio: 'inherit',
});

const stop = () => [server, expo].forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);
for (const child of [server, expo]) {
  child.once('exit', (status) => {
    process.exitCode ||= status ?? 0;
    stop();
  });
}
