import { memo, useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { rememberSearch } from '@/actions/search';
import { useApp } from '@/hooks/useApp';
import { searchCopy } from '@/i18n/search';
import { layout } from '@/ui/layout';
import { SearchBox } from '@/ui/SearchBox';
import { showError } from '@/ui/toast';

import { ScanToFind, type ScanTargets } from '../capture/ScanToFind';
import { RecentSearches } from './RecentSearches';
import { useFocusWithin } from './useFocusWithin';

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
  scanTargets?: ScanTargets;
}

export const SearchField = memo(function SearchField({
  text,
  onChange,
  scanTargets,
}: SearchFieldProps): ReactElement {
  const app = useApp();
  const frame = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const { hasFocus, handlers } = useFocusWithin(frame);
  return (
    <View ref={frame}>
      <View style={layout.gutters}>
        <SearchBox
          label={searchCopy.field}
          value={text}
          onChangeText={onChange}
          ref={input}
          {...handlers}
          onSubmitEditing={() => void rememberSearch(app, text).catch(showError)}
          accessory={<ScanToFind onScanned={onChange} targets={scanTargets} />}
        />
      </View>
      {hasFocus && text === '' && (
        <RecentSearches onPick={onChange} onForget={() => input.current?.focus()} />
      )}
    </View>
  );
});
