import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { commonCopy } from '@/i18n/common';
import { describeError } from '@/i18n/problems';

import { Button } from './Button';
import { layout } from './layout';
import { Placeholder } from './Placeholder';
import { useTheme } from './theme';

export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={commonCopy.loading}
      color={useTheme().colors.accent}
      style={layout.padded}
    />
  );
}

export function ReadFailure({ error, refetch }: Omit<Loadable<unknown>, 'data'>): ReactElement {
  return (
    <Placeholder emoji="⚠️" title={commonCopy.readFailed} body={describeError(error)}>
      <Button label={commonCopy.retry} onPress={() => void refetch()} />
    </Placeholder>
  );
}

/** Draws what a read gave. A failed read looks like a failure, never like an empty inventory. */
export function Loaded<T>({
  read,
  children,
}: {
  read: Loadable<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (read.error) return <ReadFailure error={read.error} refetch={read.refetch} />;
  return read.data === undefined ? <Spinner /> : children(read.data);
}
