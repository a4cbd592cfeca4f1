import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Keys } from '../accounts/keys';
import type { Clock } from '../clock';
import type { Access } from '../db/access';
import type { Database, SignedInUser } from '../db/database';
import type { Senders } from '../messages/senders';
import type { Settings } from '../settings';
import type { Throttles } from '../throttles/throttles';

/** What a route finds on `app`. */
export interface Services {
    db: Database;
    clock: Clock;
    senders: Senders;
    settings: Settings;
    keys: Keys;
    throttles: Throttles;
}

/** A domain's routes, typed by their zod schemas. */
export type Routes = FastifyPluginAsyncZod;

declare module 'fastify' {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface FastifyInstance extends Services {}

    /** Neither is set on a public route. */
    interface FastifyRequest {
        user: SignedInUser;
        db: Access;
    }

    interface FastifyContextConfig {
        /** A route needs a patient's or viewer's token unless it says this. */
        public?: boolean;
    }
}
