import type { Group, GroupKind } from '@/core/model';
import { DEFAULT_GROUP_ICON } from '@/i18n/presets';
import { inkOn } from '@/ui/theme/color';
import { TILE_COLORS } from '@/ui/theme/palettes';

const BOX_ICON = '📦';

export const defaultIconOf = (kind: GroupKind, parentId: string | null): string =>
  parentId === null ? DEFAULT_GROUP_ICON[kind] : BOX_ICON;

export function paintOf(
  kind: GroupKind,
  { color, icon, parentId }: Group,
): { fill: string; ink: string; emoji: string } {
  const fill = color ?? TILE_COLORS.Slate;
  return { fill, ink: inkOn(fill), emoji: icon ?? defaultIconOf(kind, parentId) };
}
