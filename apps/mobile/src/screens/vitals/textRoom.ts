import { useTextScale } from '@/styles/theme';
import { LARGE_TEXT_SCALE } from '@/styles/tokens';

/** `large` text moves parts onto lines of their own; `huge` also shortens words. */
export function useTextRoom(): { large: boolean; huge: boolean } {
    const scale = useTextScale();
    return { large: scale >= LARGE_TEXT_SCALE, huge: scale > LARGE_TEXT_SCALE };
}
