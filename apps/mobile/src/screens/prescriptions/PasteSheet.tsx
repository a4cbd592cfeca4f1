import { TextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import type { Scanner } from '@/features/prescriptions/useScanner';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
    scanner: Scanner;
    onClose: () => void;
}

export function PasteSheet({
    scanner: { paste, problem },
    onClose,
}: Props): ReactNode {
    const { t } = useTranslation();
    const [text, setText] = useState('');
    const [refused, setRefused] = useState(false);
    const read = (): void => (paste(text) ? onClose() : setRefused(true));
    return (
        <Sheet
            opensKeyboard
            title={t('scan.paste.open')}
            onClose={onClose}
            footer={<Button grow label={t('common.continue')} onPress={read} />}
        >
            <TextField
                multiline
                autoFocus
                // The text names the patient, so no keyboard or browser may learn it.
                autoCorrect={false}
                autoComplete="off"
                spellCheck={false}
                label={t('scan.paste.label')}
                hint={t('scan.paste.hint')}
                error={
                    refused && problem
                        ? t(`scan.problems.${problem}.title`)
                        : undefined
                }
                value={text}
                onChangeText={setText}
            />
        </Sheet>
    );
}
