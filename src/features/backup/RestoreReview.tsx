import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COUNTED } from '@/core/backup/format';
import { backupCopy } from '@/i18n/backup';
import { commonCopy, count } from '@/i18n/common';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, Inline, layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';

import type { Question } from './useFollowedJob';
import { useWhen } from './useWhen';

const { review, counted } = backupCopy;

/** The backup's date and counts beside the current ones, before anything is replaced. */
export function RestoreReview({ manifest, current, answer }: Question): ReactElement {
  const when = useWhen();
  const { createdAt, counts, missingFiles } = manifest;
  const footer = (
    <Inline wrap>
      <Button grow variant="secondary" label={commonCopy.cancel} onPress={() => answer(false)} />
      <Button grow variant="danger" label={review.confirm} onPress={() => answer(true)} />
    </Inline>
  );
  return (
    <Sheet title={review.title} onClose={() => answer(false)} footer={footer}>
      <Banner tone="warning">{review.warning}</Banner>
      {missingFiles.length > 0 && (
        <Banner tone="warning">{backupCopy.missingFiles(missingFiles.length)}</Banner>
      )}
      <Card gap="sm">
        <AppText variant="strong">{review.madeAt(when(createdAt))}</AppText>
        <Inline aria-hidden style={styles.headings}>
          {[review.now, review.backup].map((heading) => (
            <AppText key={heading} variant="label" tone="muted" style={styles.figure}>
              {heading}
            </AppText>
          ))}
        </Inline>
        {COUNTED.map((key) => (
          <Inline
            key={key}
            accessible
            role="group"
            aria-label={review.row(counted[key], current[key], counts[key])}
          >
            <AppText style={layout.grow}>{counted[key]}</AppText>
            <AppText tone="muted" style={styles.figure}>
              {count(current[key])}
            </AppText>
            <AppText variant="strong" style={styles.figure}>
              {count(counts[key])}
            </AppText>
          </Inline>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: 'flex-end' },
  figure: { minWidth: '26%', textAlign: 'right' },
});
