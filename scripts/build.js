import { join } from 'node:path';
import './install.js';
import { bundleAdmin } from './lib/bundleAdmin.js';
import { bundleServer } from './lib/bundleServer.js';
import { listOfflineFiles } from './lib/listOfflineFiles.js';
import { precompress } from './lib/precompress.js';
import { root, run } from './lib/run.js';
import { whenChanged } from './lib/whenChanged.js';

const common = ['package-lock.json', 'packages/core/src', 'scripts'];

await whenChanged(
    { inputs: [...common, 'apps/server'], stamp: 'dist/server/.built' },
    bundleServer,
);

await whenChanged(
    { inputs: [...common, 'apps/admin'], stamp: 'dist/admin/.built' },
    bundleAdmin,
);

await whenChanged(
    { inputs: [...common, 'apps/mobile'], stamp: 'dist/web/.built' },
    async () => {
        run('npx expo export --platform web --output-dir ../../dist/web', {
            cwd: join(root, 'apps/mobile'),
            env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        });
        await listOfflineFiles('dist/web');
        precompress('dist/web');
    },
);
