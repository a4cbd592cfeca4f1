import { onOtherTabWrite } from '@/device/tabs';
import { queryClient } from '@/lib/queryClient';
import { useSession } from '@/stores/session';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';

// A relative's own notes, by grant. They never leave her device.
type CallNumbers = Record<string, string | undefined>;

const PREFIX = 'callNumbers/';
const keyOf = (accountId = useSession.getState().account?.id): string =>
    `${PREFIX}${accountId}`;

onOtherTabWrite((key) => {
    if (key.startsWith(PREFIX))
        void queryClient.invalidateQueries({ queryKey: [key] });
});

async function readNumbers(key: string): Promise<CallNumbers> {
    return JSON.parse((await AsyncStorage.getItem(key)) ?? '{}');
}

/** Null if none is kept, and undefined until storage has been read. */
export function useCallNumber(grantId: string): string | null | undefined {
    const key = keyOf(useSession((session) => session.account?.id));
    const { data, isPending } = useQuery({
        queryKey: [key],
        queryFn: () => readNumbers(key),
        staleTime: Infinity,
    });
    return isPending ? undefined : (data?.[grantId] ?? null);
}

/** Without a number, forgets the one that is kept. */
export async function keepCallNumber(
    grantId: string,
    number?: string,
): Promise<void> {
    const key = keyOf();
    const numbers = { ...(await readNumbers(key)), [grantId]: number };
    await AsyncStorage.setItem(key, JSON.stringify(numbers));
    queryClient.setQueryData([key], numbers);
}

export async function wipeCallNumbers(accountId: string): Promise<void> {
    queryClient.removeQueries({ queryKey: [keyOf(accountId)] });
    await AsyncStorage.removeItem(keyOf(accountId));
}
