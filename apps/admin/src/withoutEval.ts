import { z } from 'zod';

// The content security policy forbids eval, which zod otherwise probes for.
z.config({ jitless: true });
