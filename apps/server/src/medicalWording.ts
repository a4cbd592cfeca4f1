import findUpwards from 'escalade/sync';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Only the layout of its lines and tables is left out. */
export function versionOf(page: string): string {
    const words = page.replace(/\s+/g, ' ').replace(/-{2,}/g, '-');
    return createHash('sha256').update(words).digest('hex').slice(0, 10);
}

/**
 * The page for review that came with this release. A test holds it to the
 * app's texts, so its version changes with any of them and nobody has to raise it.
 */
export function medicalWording(): { path: string; version: string } {
    const docs = findUpwards(fileURLToPath(import.meta.url), (_, names) =>
        names.includes('docs') ? 'docs' : undefined,
    );
    const path = join(docs ?? 'docs', 'medical-wording.md');
    return { path, version: versionOf(readFileSync(path, 'utf8')) };
}
