/** A phone scales text by itself. */
export function browserTextScale(): number {
    return 1;
}
