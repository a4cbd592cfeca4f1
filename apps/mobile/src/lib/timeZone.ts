let known: { offset: number; name: string } | undefined;

/** Intl is slow, so it is asked again only when the offset has changed. */
export function deviceTimeZone(): string {
    const offset = new Date().getTimezoneOffset();
    if (known?.offset !== offset)
        known = {
            offset,
            name: Intl.DateTimeFormat().resolvedOptions().timeZone,
        };
    return known.name;
}
