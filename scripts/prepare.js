import { resolve } from 'node:path';
import { root, run } from './lib/run.js';

// npm also runs this after every install in the checkout, where no build is
// wanted. It is wanted for a tarball, and when another project installs this
// one from a git URL.
const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix;
const isPacking = command === 'pack' || command === 'publish';
const isDependency = resolve(project ?? root) !== resolve(root);

// `npm pack` prints the tarball's name, so standard output is kept clear.
if (isPacking || isDependency)
    run('node scripts/build.js', { stdio: ['ignore', 2, 2] });
