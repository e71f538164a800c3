import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RestorePreview } from '@/actions/backup/restoring';
import { COUNTED } from '@/core/backup/format';
import type { Loss } from '@/core/backup/losses';
import { backupCopy } from '@/i18n/backup';
import { commonCopy, count } from '@/i18n/common';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card, Column, Inline, layout } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';

import { confirmStop } from './confirmStop';
import type { Question } from './useFollowedJob';
import { useWhen } from './useWhen';

const { review, counted } = backupCopy;
const MOST_LOSSES_NAMED = 100;

/** The backup's date, size and counts beside the current ones. */
function Contents({ manifest, current, unpackedBytes }: RestorePreview): ReactElement {
  const when = useWhen();
  const { createdAt, counts, missingFiles } = manifest;
  return (
    <>
      <Banner tone="warning">{review.warning}</Banner>
      {missingFiles.length > 0 && (
        <Banner tone="warning">{backupCopy.missingFiles(missingFiles.length)}</Banner>
      )}
      <Card gap="sm">
        <Column gap="none">
          <AppText variant="strong">{review.madeAt(when(createdAt))}</AppText>
          <AppText variant="small" tone="muted">
            {review.size(unpackedBytes)}
          </AppText>
        </Column>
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
    </>
  );
}

function Losses({ losses }: { losses: readonly Loss[] }): ReactElement {
  const unnamed = losses.length - MOST_LOSSES_NAMED;
  return (
    <>
      <Banner tone="warning">{backupCopy.losses.warning(losses.length)}</Banner>
      <Card>
        {losses.slice(0, MOST_LOSSES_NAMED).map((loss) => (
          <Column key={loss.itemId} gap="none" accessible>
            <AppText variant="strong">{loss.itemName}</AppText>
            <AppText variant="small" tone="muted">
              {backupCopy.losses.of(loss)}
            </AppText>
          </Column>
        ))}
        {unnamed > 0 && <AppText tone="muted">{backupCopy.losses.more(unnamed)}</AppText>}
      </Card>
    </>
  );
}

/** Asks before anything is replaced, and once more if items would lose files. */
export function RestoreReview({ answer, losses, ...preview }: Question): ReactElement {
  const { title, confirm } = losses ? backupCopy.losses : review;
  const footer = (
    <Inline wrap>
      <Button grow variant="secondary" label={commonCopy.cancel} onPress={() => answer(false)} />
      <Button grow variant="danger" label={confirm} onPress={() => answer(true)} />
    </Inline>
  );
  return (
    <Sheet
      key={title}
      title={title}
      onClose={() => answer(false)}
      confirmInterrupt={confirmStop}
      footer={footer}
    >
      {losses ? <Losses losses={losses} /> : <Contents {...preview} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: 'flex-end' },
  figure: { minWidth: '26%', textAlign: 'right' },
});
