import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Column } from './layout';
import { LiveText } from './LiveText';
import { TAP_SIZE, useTheme } from './theme';

export interface FieldProps {
  label: string;
  /** For a screen reader, where several fields on a screen share a label. */
  spokenLabel?: string;
  hint?: string;
  error?: string | null;
}

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="smallStrong" tone="muted" aria-hidden>
        {label}
      </AppText>
      {children}
      <FieldNote hint={hint} error={error} />
    </Column>
  );
}

export function FieldNote({
  hint,
  error,
}: Pick<FieldProps, 'hint' | 'error'>): ReactElement | null {
  if (error) {
    return (
      <LiveText variant="small" tone="danger" role="alert">
        {error}
      </LiveText>
    );
  }
  return hint ? (
    <AppText variant="small" tone="muted">
      {hint}
    </AppText>
  ) : null;
}

type Box = Pick<ViewStyle, 'borderWidth'> & {
  minHeight: number;
  borderRadius: number;
  borderColor: string;
  backgroundColor: string;
};

export function useFieldBox(error?: string | null): Box {
  const { colors, radius } = useTheme();
  return {
    minHeight: TAP_SIZE,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? colors.danger : colors.border,
    backgroundColor: colors.card,
  };
}
