import type { ItemQuery } from '@/core/query/query';
import { useApp, useBasics } from '@/hooks/useApp';
import type { Vocabulary } from '@/i18n/queryWords';

export function useVocabulary({ formerNames }: ItemQuery): Vocabulary {
  const { scope, money, formatDay } = useBasics();
  return { catalog: scope.catalog, formerNames, money, formatDay, marks: useApp().locale };
}
