import type { FieldProps } from '../Field';

export interface ClockFieldProps extends FieldProps {
  /** `YYYY-MM-DD` or `HH:mm`, and empty when not set. A half-typed entry is neither, so parse it. */
  value: string;
  onChange: (value: string) => void;
}
