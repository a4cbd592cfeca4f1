import type { Profile, ProfileInput } from './schemas';

function mergeIds(
    stored: string[],
    seen: string[],
    wanted: string[],
): string[] {
    const kept = stored.filter(
        (id) => wanted.includes(id) || !seen.includes(id),
    );
    const added = wanted.filter((id) => !seen.includes(id));
    return [...new Set([...kept, ...added])];
}

/** Takes only what the sender changed, so that another device's changes stand. */
export function mergeProfile(
    stored: Profile | null,
    input: ProfileInput,
): ProfileInput {
    const seen = input.previous;
    if (!stored || !seen) return input;
    const latest = <Field extends 'displayName' | 'birthYear' | 'sex', Value>(
        field: Field,
        wanted: Value,
    ): NonNullable<Profile[Field]> | Value =>
        wanted === (seen[field] as unknown)
            ? (stored[field] ?? wanted)
            : wanted;
    const displayName = latest('displayName', input.displayName);
    if (input.role === 'viewer') return { ...input, displayName };
    return {
        ...input,
        displayName,
        birthYear: latest('birthYear', input.birthYear),
        sex: latest('sex', input.sex),
        medicineIds: mergeIds(
            stored.medicineIds,
            seen.medicineIds ?? [],
            input.medicineIds,
        ),
        conditionIds: mergeIds(
            stored.conditionIds,
            seen.conditionIds ?? [],
            input.conditionIds,
        ),
    };
}
