import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/ui/layout';
import { SearchBox } from '@/ui/SearchBox';

import { ScanToFind } from '../capture/ScanToFind';
import { RecentSearches } from './RecentSearches';

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactElement {
  const [touched, setTouched] = useState(false);
  return (
    <>
      <View style={layout.gutters}>
        <SearchBox
          label="Search"
          value={text}
          onChangeText={onChange}
          onFocus={() => setTouched(true)}
          accessory={<ScanToFind onScanned={onChange} />}
        />
      </View>
      {touched && text === '' && <RecentSearches onPick={onChange} />}
    </>
  );
}
