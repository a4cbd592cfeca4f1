#!/usr/bin/env node
import { parentPort, workerData } from 'node:worker_threads';
import { runCommand } from './commands';
import { serveSlowLane } from './slowLane/thread';
import { StartupError } from './startupError';

if (parentPort) parentPort.postMessage(await serveSlowLane(workerData));
else
    await runCommand(process.argv.slice(2)).catch((error: unknown) => {
        console.error(error instanceof StartupError ? error.message : error);
        process.exit(1);
    });
