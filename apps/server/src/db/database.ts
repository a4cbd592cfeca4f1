import type { PgRole } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { Access } from './access';
import { migrate } from './migrate';
import type { Query } from './pipeline';
import type { PrivilegedPurpose } from './privileged';
import { contentRole, ownerRole, userRole } from './roles';
import { prepare } from './statements';

export interface SignedInUser {
    id: string;
    signInId: string;
}

export interface Database {
    /** Every transaction first checks that the sign-in has not ended. */
    asUser(user: SignedInUser, onAnswer?: () => void): Access;
    asVisitor(): Access;
    asContentTeam(): Access;
    privileged(purpose: PrivilegedPurpose): Access;
    /** The upkeep that a PostgreSQL server would do by itself. */
    maintain(): Promise<void>;
    close(): Promise<void>;
}

/** What differs between PostgreSQL and the embedded database. */
export interface Engine {
    pool: pg.PoolConfig;
    /** How long a request's transaction may take, in milliseconds. */
    deadline?: number;
    maintenance?: string[];
    close?(): Promise<void>;
}

function typeParsers(): pg.CustomTypesConfig {
    const { builtins, getTypeParser } = pg.types;
    const toDate = getTypeParser(builtins.TIMESTAMPTZ);
    const types = new pg.TypeOverrides();
    types.setTypeParser(builtins.INT8, Number);
    types.setTypeParser(builtins.DATE, String);
    types.setTypeParser(builtins.TIMESTAMPTZ, (text) =>
        toDate(text).toISOString(),
    );
    return types;
}

function takeRole(role: PgRole): Query {
    return prepare({ text: `select set_config('role', '${role.name}', true)` });
}

const AS_USER = takeRole(userRole);
const ACT_AS = prepare({ text: 'select act_as($1, $2)' });

/** What starts each transaction of somebody who is signed in. */
export function openingFor({ id, signInId }: SignedInUser): Query[] {
    return [AS_USER, { ...ACT_AS, values: [id, signInId] }];
}

/** Connects, and brings the schema up to date. */
export async function connect(engine: Engine): Promise<Database> {
    const pool = new pg.Pool({
        ...engine.pool,
        types: typeParsers(),
    });
    // A lost connection fails its own queries, and the pool then replaces it.
    // Left without a listener, the event would end the process.
    pool.on('error', () => {});
    pool.on('connect', (client) => client.on('error', () => {}));

    const close = async (): Promise<void> => {
        await pool.end();
        await engine.close?.();
    };
    try {
        await migrate(pool);
    } catch (error) {
        await close();
        throw error;
    }

    const access = (...opening: Query[]): Access =>
        new Access(pool, opening, engine.deadline);
    return {
        asUser: (user, onAnswer) =>
            new Access(pool, openingFor(user), engine.deadline, onAnswer),
        asVisitor: () => access(AS_USER),
        asContentTeam: () => access(takeRole(contentRole)),
        privileged: (purpose) =>
            purpose === 'operate'
                ? new Access(pool, [takeRole(ownerRole)])
                : access(takeRole(ownerRole)),
        async maintain() {
            for (const text of engine.maintenance ?? []) await pool.query(text);
        },
        close,
    };
}
