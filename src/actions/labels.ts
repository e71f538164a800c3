import { dayAt } from '@/core/days';
import { MOST_LABELS } from '@/core/labels';
import type { Group } from '@/core/model';
import { Refusal } from '@/core/refusal';
import type { Markup } from '@/core/reports/markup';
import { paperFor } from '@/core/reports/model';
import { labelCopy as copy } from '@/i18n/places';
import { yieldToScreen } from '@/services/pacing';

import type { AppContext } from './context';
import { printDocument } from './files/print';

interface LabelControls {
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

export async function printLabels(
  context: AppContext,
  places: readonly Group[],
  { signal, onProgress }: LabelControls = {},
): Promise<void> {
  if (places.length === 0) throw new Refusal(copy.noneChosen);
  if (places.length > MOST_LABELS) throw new Refusal(copy.tooMany(MOST_LABELS));
  const { drawLabel, labelSheet } = await import('@/formats/labelSheet');
  const labels: Markup[] = [];
  for (const place of places) {
    labels.push(drawLabel(place));
    onProgress?.(labels.length / places.length);
    await yieldToScreen();
    if (signal?.aborted) return;
  }
  const title = `${copy.title} ${dayAt(context.clock.now())}`;
  const html = labelSheet(title, labels, paperFor(context.locale.region));
  await printDocument(context, { title, html }, signal);
}
