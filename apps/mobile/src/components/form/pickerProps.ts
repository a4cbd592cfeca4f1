import type { FieldProps } from './Field';
import type { ErrorTarget } from './useErrorTarget';

export interface PickerFieldProps extends FieldProps {
    ref?: ErrorTarget;
    mode: 'date' | 'time';
    /** `YYYY-MM-DD` or `HH:mm`, in no zone. Empty while unset or incomplete. */
    value: string;
    onChange: (value: string) => void;
    /** The latest date offered. The form must still check. */
    max?: string;
}
