import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';

import { commonCopy } from '@/i18n/common';

import { Button } from './Button';
import { Inline } from './layout';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  unsaved: boolean;
  onSave: () => void;
  onDelete?: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  unsaved,
  onSave,
  onDelete,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const footer = (
    <Inline wrap>
      {onDelete && (
        <Button variant="danger" icon={Trash} label={commonCopy.delete} onPress={onDelete} />
      )}
      <Button grow label={commonCopy.save} onPress={onSave} />
    </Inline>
  );
  return (
    <Sheet title={title} footer={footer} unsaved={unsaved} onClose={onClose}>
      {children}
    </Sheet>
  );
}
