import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { forgetSearch } from '@/actions/search';
import { useApp } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { searchCopy } from '@/i18n/search';
import { listRecentSearches } from '@/repositories/search/recent';
import { Chip, ChipScroller } from '@/ui/Chip';
import { showError } from '@/ui/toast';

export function RecentSearches({
  onPick,
  onForget,
}: {
  onPick: (text: string) => void;
  /** The chip that goes may hold the focus. */
  onForget: () => void;
}): ReactElement | null {
  const app = useApp();
  const { data: texts = [] } = useLiveRead(listRecentSearches, []);
  if (texts.length === 0) return null;
  return (
    <View role="group" aria-label={searchCopy.recent}>
      <ChipScroller>
        {texts.map((text) => (
          <Chip
            key={text}
            icon={Clock}
            label={text}
            onPress={() => onPick(text)}
            onRemove={() => {
              onForget();
              forgetSearch(app, text).catch(showError);
            }}
          />
        ))}
      </ChipScroller>
    </View>
  );
}
