import './textDecoder';

import type { Code } from '@medication-reminder/core';
import { findCodes } from './findCodes';
import { withPicture } from './withPicture';

export function readPhoto(uri: string): Promise<Code[]> {
    return withPicture(uri, findCodes);
}
