import { useMemo } from 'react';

import type { ItemQuery } from '@/core/query/query';
import { useApp, useBasics } from '@/hooks/useApp';
import type { Vocabulary } from '@/i18n/queryWords';

export function useVocabulary({ formerNames }: ItemQuery): Vocabulary {
  const { scope, money, formatDay } = useBasics();
  const marks = useApp().locale;
  const { catalog } = scope;
  return useMemo(
    () => ({ catalog, formerNames, money, formatDay, marks }),
    [catalog, formerNames, money, formatDay, marks],
  );
}
