import type { ClockKnowledge } from './clock';
import type { KeyValueStorage } from './ports';

/** Says what the stored chunks amount to, and is written after them. */
export interface ManifestData {
    /** Rises with each change, which tells other tabs to read again. */
    revision: number;
    cursor: string | null;
    /** The tables that were loaded; an upgrade may bring more. */
    tables: string[];
    /** This month and all later ones are stored whole. Null before a sync. */
    keptFrom: string | null;
    /** Older months were dropped for lack of room. */
    full: boolean;
    /** Characters in each stored chunk. A kept chunk not listed is empty. */
    sizes: Record<string, number>;
    clock: ClockKnowledge;
    lastSyncAt: string | null;
    /** What the server last said that it understands. */
    serverFormat?: number;
}

export const MANIFEST_KEY = 'manifest';

const BLANK: ManifestData = {
    revision: 0,
    cursor: null,
    tables: [],
    keptFrom: null,
    full: false,
    sizes: {},
    clock: { offset: 0, notBefore: 0 },
    lastSyncAt: null,
};

export class Manifest {
    data = BLANK;

    constructor(private readonly storage: KeyValueStorage) {}

    /** True if somebody else has changed the stored records since. */
    async refresh(): Promise<boolean> {
        const text = await this.storage.getItem(MANIFEST_KEY);
        const { revision } = this.data;
        this.data = text ? JSON.parse(text) : BLANK;
        return this.data.revision !== revision;
    }

    /** For what leaves the records as they are. */
    async note(changes: Partial<ManifestData>): Promise<void> {
        const data = { ...this.data, ...changes };
        await this.storage.setItem(MANIFEST_KEY, JSON.stringify(data));
        this.data = data;
    }

    commit(changes: Partial<ManifestData> = {}): Promise<void> {
        return this.note({ ...changes, revision: this.data.revision + 1 });
    }
}
