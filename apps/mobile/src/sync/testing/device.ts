import { createApiClient, type SessionEnd } from '@/api/createApiClient';
import type { Edit } from '@/database/drafts';
import type { KeyValueStorage } from '@/database/ports';
import { RecordStore } from '@/database/store';
import { createLocks } from '@/lib/locks';
import type {
    InstantRange,
    TableName,
    Tokens,
} from '@medication-reminder/core';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { TestServer } from '../../../../server/src/testing';
import { SyncEngine } from '../syncEngine';
import { createTransport } from '../transport';

export interface Reply {
    statusCode: number;
    body: string;
}

/** Stands between the app and the outside, to delay, repeat or fail a call. */
export interface Faults {
    storage<Result>(
        operation: keyof KeyValueStorage,
        key: string,
        run: () => Result,
    ): Promise<Result>;
    /** Gives null for a reply that never came. */
    network(send: () => Promise<Reply>, url: string): Promise<Reply | null>;
}

export const NO_FAULTS: Faults = {
    storage: async (_operation, _key, run) => run(),
    network: (send) => send(),
};

/** What outlives the app: the disk, the keychain and the clock. */
export class Device {
    readonly disk = new Map<string, string>();
    readonly sessionEnds: SessionEnd[] = [];
    faults = NO_FAULTS;
    /** How far its clock is ahead of the server's. */
    skew = 0;
    private withLock = createLocks();

    constructor(
        private readonly server: TestServer,
        public tokens: Tokens,
    ) {}

    /** Starts the app afresh, as after a kill. */
    launch(accountId: string, faults?: Faults): App {
        this.withLock = createLocks();
        return this.openTab(accountId, faults);
    }

    /** The app's real store, engine and HTTP client. */
    openTab(accountId: string, own?: Faults) {
        const faults = () => own ?? this.faults;
        const client = createApiClient({
            adapter: this.adapter(faults),
            tokens: {
                read: async () => this.tokens,
                write: async (tokens) => void (this.tokens = tokens),
            },
            onSessionEnded: (end) => this.sessionEnds.push(end),
        });
        const platform = {
            storage: this.storage(faults),
            withLock: this.withLock,
            now: () => +this.server.clock.now() + this.skew,
        };
        const store = new RecordStore(accountId, platform, () => {});
        const engine = new SyncEngine(
            store,
            createTransport(client, accountId),
        );
        return {
            store,
            engine,
            sync: () => engine.sync(),
            save: (table: TableName, row: object) =>
                store.save([{ table, row } as Edit]),
            remove: (table: TableName, id: string) =>
                store.save([{ table, row: { id }, deleted: true }]),
            async read(table: TableName, range?: InstantRange) {
                await engine.load(table, range);
                return store.rows(table, range);
            },
        };
    }

    private storage(faults: () => Faults): KeyValueStorage {
        const { disk } = this;
        return {
            getItem: (key) =>
                faults().storage('getItem', key, () => disk.get(key) ?? null),
            setItem: (key, value) =>
                faults().storage(
                    'setItem',
                    key,
                    () => void disk.set(key, value),
                ),
            removeItem: (key) =>
                faults().storage(
                    'removeItem',
                    key,
                    () => void disk.delete(key),
                ),
            getAllKeys: () =>
                faults().storage('getAllKeys', '', () => [...disk.keys()]),
        };
    }

    /** Reaches the real routes without a socket, so that order can be chosen. */
    private adapter(faults: () => Faults): AxiosAdapter {
        return async (config) => {
            const request = {
                method: config.method as 'get' | 'post',
                url: axios.getUri(config),
                headers: config.headers.toJSON(true) as Record<string, string>,
                payload: config.data,
            };
            const send = async () => this.server.app.inject(request);
            const reply = await faults().network(send, request.url);
            if (!reply) throw new AxiosError('No reply', 'ERR_NETWORK', config);
            const { statusCode: status, body: data } = reply;
            const response = {
                status,
                data,
                config,
                statusText: '',
                headers: {},
            };
            if (status < 300) return response;
            throw new AxiosError('Refused', undefined, config, null, response);
        };
    }
}

export type App = ReturnType<Device['openTab']>;
