import fc from 'fast-check';
import { inject } from 'vitest';

// A kill needs no smallest example.
fc.configureGlobal({ endOnFailure: true });

// The kept thread still holds the last file's coverage and the last mutant.
const stryker = globalThis[inject('globalNamespace')];
delete stryker.mutantCoverage;
if (inject('mutantActivation') !== 'static') delete stryker.activeMutant;
