import { searchDrugs } from '@/services/catalog';
import {
    DRUG_CODE,
    LIMITS,
    type Drug,
    type PrescribedItem,
} from '@medication-reminder/core';
import {
    keepPreviousData,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

/** Answers say what she takes, so they last only as long as the screen. */
const FLEETING = {
    gcTime: 0,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
};

/** Empty offline, and on a server without the table. */
export function useDrugsNamed(typed: string): Drug[] {
    const text = typed.trim().slice(0, LIMITS.nameLength);
    const { data } = useQuery({
        queryKey: ['drugs', 'named', text],
        queryFn: ({ signal }) => searchDrugs({ text }, signal),
        enabled: text !== '',
        placeholderData: keepPreviousData,
        ...FLEETING,
    });
    return (text && data) || [];
}

/** The codes are all that leaves the device. */
export function useDrugsOf(items: PrescribedItem[]): UseQueryResult<Drug[]> {
    const codes = items
        .map(({ code }) => code)
        .filter((code) => DRUG_CODE.test(code));
    return useQuery({
        queryKey: ['drugs', 'coded', codes],
        queryFn: ({ signal }) => searchDrugs({ codes }, signal),
        ...FLEETING,
    });
}
