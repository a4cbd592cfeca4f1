import type { FieldProps } from './Field';

export interface PickerFieldProps extends FieldProps {
    mode: 'date' | 'time';
    /** `YYYY-MM-DD` or `HH:mm`, in no zone. Empty while unset or incomplete. */
    value: string;
    onChange: (value: string) => void;
    /** The earliest and latest date offered. The form must still check. */
    min?: string;
    max?: string;
}
