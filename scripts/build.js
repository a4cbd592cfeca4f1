import { join } from 'node:path';
import './install.js';
import { root, run } from './lib/run.js';
import { whenChanged } from './lib/whenChanged.js';

const common = ['package-lock.json', 'packages/core/src'];

await whenChanged(
    { inputs: [...common, 'apps/mobile'], stamp: 'dist/.web' },
    () =>
        run('npx expo export --platform web --output-dir ../../dist/web', {
            cwd: join(root, 'apps/mobile'),
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        }),
);
