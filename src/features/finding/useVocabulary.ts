import { useMemo } from 'react';

import type { ItemQuery } from '@/core/query/query';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import type { Vocabulary } from '@/i18n/queryWords';

export function useVocabulary({ formerNames }: ItemQuery): Vocabulary {
  const { scope, money, formatDay } = useOwnerSetup();
  const marks = useApp().locale;
  const { catalog } = scope;
  return useMemo(
    () => ({ catalog, formerNames, money, formatDay, marks }),
    [catalog, formerNames, money, formatDay, marks],
  );
}
