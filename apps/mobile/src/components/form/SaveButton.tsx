import type { ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>;
    onPress: () => void;
}

/** Follows the form by itself, so that it shows as busy before any field is redrawn. */
export function SaveButton<Values extends FieldValues, Output>({
    control,
    onPress,
}: Props<Values, Output>): ReactNode {
    const { t } = useTranslation();
    const { isSubmitting } = useFormState({ control });
    return (
        <Button
            label={t('common.save')}
            busy={isSubmitting}
            onPress={onPress}
        />
    );
}
