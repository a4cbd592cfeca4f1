import { photoStore, type PhotoKey } from '@/device/photos/store';
import { queryClient } from '@/lib/queryClient';
import { useQuery } from '@tanstack/react-query';
import { useRecordOwner } from '../records';

const keyOf = (photo: PhotoKey): unknown[] => ['photo', photo];

interface Photo {
    loading: boolean;
    uri: string | null;
    /** Changes when the file behind the same address has been replaced. */
    version: number;
}

/** A viewer never has one: photos stay on the patient's device. */
export function usePhoto(rowId: string | undefined): Photo {
    const { id: accountId, readOnly } = useRecordOwner();
    const photo = { accountId, rowId: rowId ?? '' };
    const { data, isLoading, dataUpdatedAt } = useQuery({
        queryKey: keyOf(photo),
        queryFn: () => photoStore.find(photo),
        enabled: !readOnly && !!rowId,
        staleTime: Infinity,
    });
    return { loading: isLoading, uri: data ?? null, version: dataUpdatedAt };
}

async function changing<Result>(
    photo: PhotoKey,
    change: Promise<Result>,
): Promise<Result> {
    try {
        return await change;
    } finally {
        await queryClient.invalidateQueries({ queryKey: keyOf(photo) });
    }
}

export const keepPhoto = (photo: PhotoKey, uri: string): Promise<void> =>
    changing(photo, photoStore.keep(photo, uri));

export const removePhoto = (photo: PhotoKey): Promise<string | null> =>
    changing(photo, photoStore.remove(photo));
