import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { Card } from '@/ui/layout';
import { isProgressShown, Progress } from '@/ui/Progress';
import { space } from '@/ui/theme';

const NOTICED_AFTER_MS = 300;

/** A bar for any write that goes on for long, unless its screen has one of its own. */
export function LongWriteProgress(): ReactElement | null {
  const { db } = useApp();
  const { top } = useSafeAreaInsets();
  const [shown, setShown] = useState<number | null>(null);
  useEffect(() => {
    let startedAt: number | null = null;
    return db.onProgress((share) => {
      startedAt = share === null ? null : (startedAt ?? performance.now());
      if (startedAt === null || share === null) return setShown(null);
      if (performance.now() - startedAt < NOTICED_AFTER_MS) return;
      const hasOwnBar = isProgressShown();
      setShown((last) => (last === null && hasOwnBar ? null : Math.max(last ?? 0, share)));
    });
  }, [db]);

  if (shown === null) return null;
  return (
    <Card style={[styles.card, { top: top + space.sm }]}>
      <Progress label={commonCopy.saving} share={shown} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', alignSelf: 'center', width: 280, pointerEvents: 'none' },
});
