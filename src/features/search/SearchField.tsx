import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { rememberSearch } from '@/actions/search';
import { useApp } from '@/hooks/useApp';
import { searchCopy } from '@/i18n/search';
import { layout } from '@/ui/layout';
import { SearchBox } from '@/ui/SearchBox';
import { showError } from '@/ui/toast';

import { ScanToFind } from '../capture/ScanToFind';
import { RecentSearches } from './RecentSearches';

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactElement {
  const app = useApp();
  const [touched, setTouched] = useState(false);
  return (
    <>
      <View style={layout.gutters}>
        <SearchBox
          label={searchCopy.field}
          value={text}
          onChangeText={onChange}
          onFocus={() => setTouched(true)}
          onSubmitEditing={() => void rememberSearch(app, text).catch(showError)}
          accessory={<ScanToFind onScanned={onChange} />}
        />
      </View>
      {touched && text === '' && <RecentSearches onPick={onChange} />}
    </>
  );
}
