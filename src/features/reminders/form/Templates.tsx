import type { ReactElement } from 'react';

import { templatesFor } from '@/core/reminders/templates';
import { useApp } from '@/hooks/useApp';
import { CHORE_TITLES, describeTemplate } from '@/i18n/chores';
import { Chip, ChipCloud } from '@/ui/Chip';

import type { FieldsProps } from './types';

interface TemplatesProps extends Pick<FieldsProps, 'onChange'> {
  itemName: string;
}

/** Chores that suit an item. */
export function Templates({ itemName, onChange }: TemplatesProps): ReactElement | null {
  const templates = templatesFor(itemName, useApp().clock.now());
  if (templates.length === 0) return null;
  return (
    <ChipCloud>
      {templates.map((template) => (
        <Chip
          key={template.chore}
          label={describeTemplate(template)}
          onPress={() =>
            onChange({ ...template.fields, title: CHORE_TITLES[template.chore], leadKind: null })
          }
        />
      ))}
    </ChipCloud>
  );
}
