import { memo, type ReactElement } from 'react';

import { ALL_ITEMS, type ItemQuery, type SavedView } from '@/core/query/query';
import { flawOf } from '@/core/query/subjects';
import { useOwnerSetup } from '@/hooks/useApp';
import { count } from '@/i18n/common';
import { viewCopy } from '@/i18n/views';
import { countMatches } from '@/repositories/query/counts';
import { Chip } from '@/ui/Chip';

import { useQueryRead } from '../useQueryRead';

interface ViewChipProps {
  view: SavedView;
  open: boolean;
  changed: boolean;
  onOpen: (id: string) => void;
  onLeave: (query: ItemQuery) => void;
}

export const ViewChip = memo(function ViewChip({
  view,
  open,
  changed,
  onOpen,
  onLeave,
}: ViewChipProps): ReactElement {
  const { catalog } = useOwnerSetup().scope;
  const { data: matches } = useQueryRead(countMatches, view.query);
  return (
    <Chip
      label={changed ? viewCopy.changed(view.name) : view.name}
      detail={matches === undefined || changed ? undefined : count(matches)}
      selected={open}
      warning={view.query.conditions.some((condition) => flawOf(condition, catalog))}
      onPress={() => (open ? onLeave(ALL_ITEMS) : onOpen(view.id))}
    />
  );
});
