import { CheckRow, Sheet, Stack, type Option } from '@/components/ui';
import { groupNamed } from '@/components/ui/groupNamed';
import type { ReactNode } from 'react';

interface Props<Value> {
    title: string;
    options: readonly (Option<Value> & { detail?: string })[];
    value: Value | null;
    onChange: (value: Value) => void;
    onClose: () => void;
}

/** One of more options than a form has room for. Choosing closes it. */
export function ChoiceSheet<Value>({
    title,
    options,
    value,
    onChange,
    onClose,
}: Props<Value>): ReactNode {
    return (
        <Sheet title={title} onClose={onClose}>
            <Stack gap="xxs" {...groupNamed(title, 'radiogroup')}>
                {options.map((option) => (
                    <CheckRow
                        key={option.label}
                        role="radio"
                        title={option.label}
                        detail={option.detail}
                        value={option.value === value}
                        onChange={() => {
                            onClose();
                            onChange(option.value);
                        }}
                    />
                ))}
            </Stack>
        </Sheet>
    );
}
