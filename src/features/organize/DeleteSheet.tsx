import { useState, type ReactElement } from 'react';

import type { ViewHandling } from '@/actions/queryRewrites';
import { Refusal } from '@/core/refusal';
import { useAction } from '@/hooks/useAction';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { organizeCopy } from '@/i18n/organize';
import { readDeleteImpact, type DeleteTarget } from '@/repositories/deleteImpact';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import type { Option } from '@/ui/ChoiceField';
import { Column } from '@/ui/layout';
import { CheckRow } from '@/ui/ListRow';
import { Loaded } from '@/ui/Loaded';
import { PickerField } from '@/ui/Picker';
import { Sheet } from '@/ui/Sheet';

interface DeleteSheetProps {
  target: DeleteTarget;
  childCount?: number;
  successors: (Option<string> & { takesChildren?: boolean })[];
  remove: (successorId: string | null, views?: ViewHandling) => Promise<void>;
  onClose: () => void;
}

const copy = organizeCopy.remove;

/** Says what a delete touches, and asks whether to reassign or clear. */
export function DeleteSheet({
  target,
  childCount = 0,
  successors,
  remove,
  onClose,
}: DeleteSheetProps): ReactElement {
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const [viewsFollow, setViewsFollow] = useState(true);
  const { run, errors } = useAction(['successor']);
  const impact = useLiveRead(readDeleteImpact, [target]);
  const successor = successors.find(({ value }) => value === successorId);
  const room = successor?.takesChildren ? successor.label : undefined;

  async function reassign(): Promise<void> {
    if (successorId === null) throw new Refusal(copy.chooseSuccessor, 'successor');
    await remove(successorId, viewsFollow ? 'follow' : 'stay');
  }

  return (
    <Sheet title={copy.title(target.name)} onClose={onClose}>
      <Loaded read={impact}>
        {({ items, views, namingViews }) => {
          const inUse = items + views.length + childCount > 0;
          return (
            <>
              <Column gap="sm">
                <AppText>{items > 0 ? copy.used(items) : copy.unused}</AppText>
                {childCount > 0 && <AppText>{copy.children(childCount, room)}</AppText>}
                {views.length > 0 && <AppText>{copy.views(views)}</AppText>}
              </Column>
              {inUse && successors.length > 0 && (
                <Column gap="sm">
                  <PickerField
                    label={copy.successor}
                    options={successors}
                    value={successorId}
                    error={errors.successor}
                    onChange={setSuccessorId}
                  />
                  {successor && namingViews.length > 0 && (
                    <CheckRow
                      bare
                      title={copy.viewsFollow}
                      subtitle={
                        viewsFollow
                          ? copy.following[target.kind](namingViews, successor.label)
                          : copy.staying(namingViews, target.name)
                      }
                      checked={viewsFollow}
                      onChange={setViewsFollow}
                    />
                  )}
                  <Button label={copy.reassign} onPress={() => void run(reassign)} />
                </Column>
              )}
              <Button
                variant="danger"
                label={inUse ? copy.clear : commonCopy.delete}
                onPress={() => void run(() => remove(null))}
              />
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
