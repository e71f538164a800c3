import type { Day, PropertyDef } from '@/core/model';
import type { NumberMarks } from '@/core/numbers';
import { propertyValueToInput, YES } from '@/core/properties';

import { commonCopy } from './common';

export function showPropertyValue(
  property: PropertyDef,
  stored: string,
  marks: NumberMarks,
  formatDay: (day: Day) => string,
): string {
  if (property.type === 'boolean') return stored === YES ? commonCopy.yes : commonCopy.no;
  return property.type === 'date'
    ? formatDay(stored)
    : propertyValueToInput(property, stored, marks);
}
