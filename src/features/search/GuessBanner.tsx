import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Guess } from '@/core/search/results';
import { clipLine } from '@/core/text';
import { searchCopy } from '@/i18n/search';
import { Banner } from '@/ui/Banner';
import { space } from '@/ui/theme';

interface GuessBannerProps {
  /** Null where all that is listed is related. */
  guess: Guess | null;
  typed: string;
  onAccept: (text: string) => void;
}

const QUOTED_LENGTH = 60;

/** Says that the rows below are not what was typed, since people search to see what they own. */
export function GuessBanner({ guess, typed, onAccept }: GuessBannerProps): ReactElement {
  const quoted = clipLine(typed, QUOTED_LENGTH);
  const better = guess?.kind === 'corrected' ? guess.text : null;
  const shown = clipLine(better ?? '', QUOTED_LENGTH);
  const explain = guess ? searchCopy.close : searchCopy.onlyRelated;
  return (
    <View style={styles.notice}>
      <Banner
        tone="warning"
        actions={better ? [{ label: searchCopy.accept, onPress: () => onAccept(better) }] : []}
      >
        {better ? searchCopy.corrected(quoted, shown) : explain(quoted)}
      </Banner>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: space.xs } });
