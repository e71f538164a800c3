import type { ReactNode } from 'react';

import type { MatchMarks } from '@/core/search/results';
import { searchCopy } from '@/i18n/search';
import { AppText } from '@/ui/AppText';

import { Highlighted } from './Highlighted';

/** Why an item was found, where its card would not show it. */
export function HiddenMatches({ matches }: { matches: MatchMarks['others'] }): ReactNode {
  return matches.map(({ field, label, text, spans }, index) => (
    <AppText key={index} variant="small" tone="muted">
      {label ? `${label}: ` : searchCopy.reasons[field]}
      <Highlighted text={text} spans={spans} />
    </AppText>
  ));
}
