#!/usr/bin/env node
import { runCommand } from './commands';
import { StartupError } from './startupError';

try {
    await runCommand(process.argv.slice(2));
} catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
}
