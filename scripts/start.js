import './build.js';

if (process.argv.includes('--stand-in')) {
    process.env.MODE = 'stand-in';
    process.argv = process.argv.filter((word) => word !== '--stand-in');
}
// In this process, so that a signal to stop reaches the server itself.
await import('../dist/server/main.js');
