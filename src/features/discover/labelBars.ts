import type { Group, GroupKind } from '@/core/model';
import type { Bar } from '@/core/reports/bars';
import { count } from '@/i18n/common';
import { discoverCopy as copy } from '@/i18n/discover';

export interface LabelledBar extends Bar {
  name: string;
  color: string;
  /** Ties a bar to its row without colour: its emoji, or its number if it has none to itself. */
  mark: string;
}

export function labelBars(
  kind: GroupKind,
  bars: readonly Bar[],
  groups: readonly Group[],
  colors: Record<'text' | 'muted' | 'accent', string>,
): LabelledBar[] {
  const words = copy.chart[kind];
  const named = bars.map(({ groupIds }) =>
    groupIds.length > 1 ? undefined : groups.find(({ id }) => id === groupIds[0]),
  );
  return bars.map((bar, at) => {
    const group = named[at];
    if (bar.groupIds.length > 1) {
      return { ...bar, name: words.others(bar.groupIds.length), color: colors.text, mark: '+' };
    }
    if (!group) return { ...bar, name: words.none, color: colors.muted, mark: '?' };
    const { name, color, icon } = group;
    const isOwn = icon !== null && !named.some((other) => other !== group && other?.icon === icon);
    return { ...bar, name, color: color ?? colors.accent, mark: isOwn ? icon : count(at + 1) };
  });
}
