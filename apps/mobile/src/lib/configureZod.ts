import { config } from 'zod';

// Otherwise zod tries `eval`, which the web app's security policy forbids.
config({ jitless: true });
