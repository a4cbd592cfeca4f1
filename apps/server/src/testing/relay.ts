import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A network between server and PostgreSQL that a test can break. */
export async function relayTo(databaseUrl: string) {
    const target = new URL(databaseUrl);
    const sockets = new Set<Socket>();
    let state: 'open' | 'cut' | 'silent' = 'open';
    let turns = 0;
    let lastSender: Socket | undefined;

    const listener = createServer((near) => {
        if (state === 'cut') return void near.destroy();
        const far = connect(Number(target.port || 5432), target.hostname);
        for (const [from, to] of [
            [near, far],
            [far, near],
        ] as const) {
            sockets.add(from);
            from.on('data', (data) => {
                if (from === near && lastSender !== near) turns++;
                lastSender = from;
                if (state === 'open') to.write(data);
            });
            from.on('error', () => {}).on('close', () => to.destroy());
        }
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');

    function become(next: typeof state) {
        state = next;
        if (next === 'cut') for (const socket of sockets) socket.destroy();
    }
    const { port } = listener.address() as AddressInfo;
    return {
        url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
        become,
        /** How often the server has spoken after hearing from PostgreSQL. */
        roundTrips: () => turns,
        close() {
            become('cut');
            listener.close();
        },
    };
}
