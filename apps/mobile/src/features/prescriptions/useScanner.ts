import {
    interruptedPhoto,
    pickPhoto,
    type PhotoProblem,
    type PhotoSource,
} from '@/device/photos/picker';
import { codesInPhoto } from '@/device/qr';
import {
    addCodes,
    type Code,
    type CodesReading,
    type ScannedPrescription,
} from '@medication-reminder/core';
import { useEffect, useEffectEvent, useState } from 'react';

export type ScanProblem =
    Extract<CodesReading, { ok: false }>['reason'] | PhotoProblem | 'no_code';

export interface Scanner {
    busy: boolean;
    /** What the codes so far say, if they make a prescription. */
    paper: ScannedPrescription | null;
    /** Some code is held, though it may be only a part. */
    started: boolean;
    problem: ScanProblem | null;
    photograph(source: PhotoSource): Promise<void>;
    /** False if the text was of no use. */
    paste(text: string): boolean;
    restart(): void;
}

const NOTHING = {
    codes: [] as Code[],
    paper: null as ScannedPrescription | null,
};

/** The codes name the patient, so they live only in this state. */
export function useScanner(): Scanner {
    const [{ codes, paper }, setHeld] = useState(NOTHING);
    const [problem, setProblem] = useState<ScanProblem | null>(null);
    const [busy, setBusy] = useState(false);

    function add(found: Code[]): boolean {
        const { codes: all, reading } = addCodes(codes, found);
        setProblem(reading.ok ? null : reading.reason);
        if (all !== codes)
            setHeld({ codes: all, paper: reading.ok ? reading : null });
        return all !== codes;
    }

    async function read(uri: string): Promise<void> {
        setBusy(true);
        setProblem(null);
        const found = await codesInPhoto(uri).catch(() => null);
        setBusy(false);
        if (found?.length) add(found);
        else setProblem(found ? 'no_code' : 'unavailable');
    }

    const recover = useEffectEvent((uri: string | undefined) => {
        if (uri) void read(uri);
    });
    useEffect(() => {
        void interruptedPhoto().then((uri) => recover(uri));
    }, []);

    return {
        busy,
        paper,
        problem,
        started: codes.length > 0,
        async photograph(source) {
            const photo = await pickPhoto(source);
            if (photo.status === 'picked') await read(photo.uri);
            else if (photo.status !== 'cancelled') setProblem(photo.status);
        },
        paste: (text) => add([{ text }]),
        restart() {
            setHeld(NOTHING);
            setProblem(null);
        },
    };
}
