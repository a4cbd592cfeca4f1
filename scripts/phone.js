import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import './install.js';
import { root, run } from './lib/run.js';

const onThisNetwork = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
const serverUrl =
    process.env.EXPO_PUBLIC_SERVER_URL ??
    (onThisNetwork && `http://${onThisNetwork}:${process.env.PORT ?? 3000}`);

if (!serverUrl) {
    console.error(
        'This machine is on no network. Join the phone’s, or set EXPO_PUBLIC_SERVER_URL.',
    );
    process.exit(1);
}

console.log(`The phone will use the server at ${serverUrl}.`);
console.log('Start it in another terminal with: HOST=0.0.0.0 npm start\n');
run(['npx expo start --dev-client', ...process.argv.slice(2)].join(' '), {
    cwd: join(root, 'apps/mobile'),
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl },
});
