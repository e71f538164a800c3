import type { ReactElement } from 'react';

import { ClockField } from './ClockField';
import type { ClockFieldProps } from './types';

export function DateField(props: ClockFieldProps): ReactElement {
  return <ClockField mode="date" {...props} />;
}

export function TimeField(props: ClockFieldProps): ReactElement {
  return <ClockField mode="time" {...props} />;
}
