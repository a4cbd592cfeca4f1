// Rewrites the newest migration from the tables. Given a name, it starts a new
// one instead, which is the only way once the newest has been released.
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { MIGRATIONS, readMigrations } from '../src/db/migrate';
import { contentRole, userRole } from '../src/db/roles';
import * as schema from '../src/db/schema';
import { CASING } from '../src/db/statements';
import { isReleased, refuseIfReleased } from './released';

interface Snapshot {
    tables: Record<
        string,
        {
            name: string;
            policies: Record<string, { for: string; to: string[] }>;
        }
    >;
}

const SOURCE = new URL('../src/', import.meta.url);

function snapshotOf(tables: Record<string, unknown>): Snapshot {
    const snapshot = generateDrizzleJson(tables, undefined, undefined, CASING);
    return { ...snapshot, id: snapshot.prevId };
}

function functions(): string[] {
    return readdirSync(SOURCE)
        .sort()
        .map((folder) => new URL(`${folder}/functions.sql`, SOURCE))
        .filter((file) => existsSync(file))
        .map((file) => readFileSync(file, 'utf8').trim());
}

/** A role may run a command on a table only if a policy speaks of both. */
function grants({ tables }: Snapshot): string[] {
    const fromPolicies = Object.values(tables).flatMap(({ name, policies }) =>
        Object.values(policies).map((policy) => {
            const commands =
                policy.for === 'ALL'
                    ? 'SELECT, INSERT, UPDATE, DELETE'
                    : policy.for;
            return `GRANT ${commands} ON "${name}" TO ${policy.to};`;
        }),
    );
    return [
        `REVOKE ALL ON ALL TABLES IN SCHEMA public FROM ${userRole.name}, ${contentRole.name};`,
        ...new Set(fromPolicies),
    ];
}

const names = readMigrations().map(({ name }) => name.replace('.sql', ''));
const newName = process.argv[2];
if (newName) names.push(`${String(names.length).padStart(4, '0')}_${newName}`);
const [name = '0000_first', previousName] = names.reverse();

const previous = previousName
    ? JSON.parse(
          readFileSync(new URL(`${previousName}.json`, MIGRATIONS), 'utf8'),
      )
    : snapshotOf({});
const current = snapshotOf(schema);
const changes = await generateMigration(previous, current);
const isPolicy = (statement: string): boolean =>
    /^(CREATE|ALTER) POLICY/.test(statement);

const statements = [
    '-- Written by `npm run db:generate`.',
    ...changes.filter((statement) => !isPolicy(statement)),
    ...grants(current),
    ...functions(),
    ...changes.filter(isPolicy),
    'REVOKE ALL ON ALL FUNCTIONS IN SCHEMA public FROM PUBLIC;',
    `GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA public TO ${userRole.name};`,
];
const sqlFile = new URL(`${name}.sql`, MIGRATIONS);
const text = `${statements.join('\n')}\n`;
if (isReleased(name) && readFileSync(sqlFile, 'utf8') === text) {
    console.log(`${name}.sql is up to date`);
} else {
    refuseIfReleased(name);
    writeFileSync(sqlFile, text);
    writeFileSync(
        new URL(`${name}.json`, MIGRATIONS),
        `${JSON.stringify(current, null, 2)}\n`,
    );
    console.log(`Wrote ${name}.sql`);
}
