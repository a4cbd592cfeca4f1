const shell = process.ppid;
await import('./build.js');

if (process.argv.includes('--stand-in')) {
    process.env.MODE = 'stand-in';
    process.argv = process.argv.filter((word) => word !== '--stand-in');
}

// npm passes a signal only to its shell, which may end without passing it on.
if (process.env.npm_lifecycle_script?.includes('scripts/start.js')) {
    setInterval(() => {
        if (process.ppid !== shell) process.emit('SIGTERM');
    }, 200).unref();
}

await import('../dist/server/main.js');
