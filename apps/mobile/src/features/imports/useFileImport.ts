import { showToast } from '@/components/ui';
import { pickFile, type PickedFile } from '@/device/pickFile';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/reasons';
import { deviceTimeZone } from '@/lib/timeZone';
import {
    IMPORT_LIMITS,
    MAX_IMPORT_BYTES,
    readReadingsFile,
    type ImportAnswers,
    type ImportQuestion,
    type ImportRefusal,
    type ReadingsFile,
    type VitalReading,
} from '@medication-reminder/core';
import { useState } from 'react';
import { serverNow } from '../records';
import { answerImported } from '../vitals/advice';
import {
    addition,
    ImportError,
    removal,
    saveInParts,
    withoutHeld,
} from './storeReadings';

export interface Preview extends ReadingsFile {
    name: string;
    /** The readings that she does not have yet. */
    fresh: VitalReading[];
}

type Stage =
    | { at: 'start' }
    | {
          at: 'question';
          question: ImportQuestion;
          answer: (answer: string | number) => void;
      }
    | { at: 'preview'; preview: Preview; save: () => void }
    | { at: 'saved'; count: number; undo: () => void };

interface FileImport {
    stage: Stage;
    /** From 0 to 1 while it reads or saves. */
    progress: number | null;
    failure: string | null;
    choose: () => void;
}

function refused(refusal: ImportRefusal): ImportError {
    const limit =
        refusal === 'too_many_rows'
            ? IMPORT_LIMITS.rows
            : IMPORT_LIMITS.megabytes;
    return new ImportError(`${refusal}:${limit}`);
}

export function useFileImport(): FileImport {
    const [stage, setStage] = useState<Stage>({ at: 'start' });
    const [progress, setProgress] = useState<number | null>(null);
    const [failure, setFailure] = useState<string | null>(null);

    function onProgress(share: number): Promise<void> {
        setProgress(share);
        return new Promise((drawn) => setTimeout(drawn));
    }

    function run(task: () => Promise<void>): void {
        setFailure(null);
        task()
            .catch((error: unknown) => setFailure(errorText(error, 'imports')))
            .finally(() => setProgress(null));
    }

    async function undo(readings: VitalReading[]): Promise<void> {
        await onProgress(0);
        await saveInParts(readings.map(removal), (count) =>
            onProgress(count / readings.length),
        );
        setStage({ at: 'start' });
        showToast(i18n.t('common.undone'));
    }

    /** If the device fills up half-way, what was stored is said, and can be undone. */
    async function save(readings: VitalReading[]): Promise<void> {
        await onProgress(0);
        void answerImported(readings);
        await saveInParts(readings.map(addition), (count) => {
            setStage({
                at: 'saved',
                count,
                undo: () => run(() => undo(readings.slice(0, count))),
            });
            return onProgress(count / readings.length);
        }).catch(() => Promise.reject(new ImportError('device_full')));
    }

    async function read(
        picked: PickedFile,
        answers: ImportAnswers,
    ): Promise<void> {
        const { name, size } = picked;
        setStage({ at: 'start' });
        if (size > MAX_IMPORT_BYTES) throw refused('file_too_large');
        await onProgress(0);
        const options = {
            name,
            answers,
            onProgress,
            timeZone: deviceTimeZone(),
            now: serverNow(),
        };
        const file = await readReadingsFile(await picked.read(), options);
        const { refusal, question } = file;
        if (refusal) throw refused(refusal);
        if (question) {
            const answer = (given: string | number): void =>
                run(() =>
                    read(picked, { ...answers, [question.about]: given }),
                );
            return setStage({ at: 'question', question, answer });
        }
        const fresh = await withoutHeld(file.readings);
        setStage({
            at: 'preview',
            preview: { ...file, name, fresh },
            save: () => run(() => save(fresh)),
        });
    }

    const choose = (): void =>
        run(async () => {
            const picked = await pickFile();
            if (picked) await read(picked, {});
        });

    return { stage, progress, failure, choose };
}
