import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonCopy } from '@/i18n/common';
import { filterCopy } from '@/i18n/filters';
import { UNSET_OPTION } from '@/repositories/groups';
import { Column, Inline, layout } from '@/ui/layout';
import { CheckRow } from '@/ui/ListRow';
import { Tappable } from '@/ui/Tappable';
import { space, TAP_SIZE, useTheme } from '@/ui/theme';

import { FIRST_SHOWN, useFirstOptions, type FilterOption, type Ticking } from './options';

interface PlaceProps {
  place: FilterOption;
  ticking: Ticking;
}

function PlaceRow({
  place: { value, label, name },
  ticking,
  indented,
  children,
}: PlaceProps & { indented?: boolean; children?: ReactNode }): ReactElement {
  const items = ticking.yieldOf(value);
  return (
    <Inline gap="none" style={styles.row}>
      <View style={layout.grow}>
        <CheckRow
          bare
          indented={indented}
          title={(indented && name) || label}
          detail={items === undefined ? undefined : commonCopy.items(items)}
          checked={ticking.chosen.includes(value)}
          onChange={() => ticking.toggle(value)}
        />
      </View>
      <View style={styles.end}>{children}</View>
    </Inline>
  );
}

function Room({ place, boxes, ticking }: PlaceProps & { boxes: FilterOption[] }): ReactElement {
  const isChosen = ({ value }: FilterOption): boolean => ticking.chosen.includes(value);
  const [open, setOpen] = useState(() => boxes.some(isChosen));
  const { shown, more } = useFirstOptions(boxes, isChosen);
  const { colors } = useTheme();
  const Chevron = open ? ChevronUp : ChevronDown;
  const inside = filterCopy.inside(place.label);
  return (
    <>
      <PlaceRow place={place} ticking={ticking}>
        {boxes.length > 0 && (
          <Tappable
            label={inside}
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={layout.centered}
          >
            <Chevron size={20} color={colors.accent} />
          </Tappable>
        )}
      </PlaceRow>
      {open && boxes.length > 0 && (
        <View role="group" aria-label={inside}>
          {shown.map((box) => (
            <PlaceRow key={box.value} indented place={box} ticking={ticking} />
          ))}
          {more}
        </View>
      )}
    </>
  );
}

interface PlaceOptionsProps {
  options: readonly FilterOption[];
  /** Otherwise each place stands on its own, with its whole path. */
  nested: boolean;
  ticking: Ticking;
}

/** Rooms, each opening into its boxes. */
export function PlaceOptions({ options, nested, ticking }: PlaceOptionsProps): ReactElement {
  const picked = options.filter(({ value }) => ticking.chosen.includes(value));
  const { shown, more } = useFirstOptions(
    nested ? options.filter(({ roomId }) => !roomId) : options,
    (place) => picked.some(({ value, roomId }) => value === place.value || roomId === place.value),
  );
  // Half a screen is drawn at once, and the rest just after.
  const drawn = useDeferredValue(Infinity, FIRST_SHOWN / 2);
  const boxesOf = ({ value }: FilterOption): FilterOption[] =>
    nested && value ? options.filter(({ roomId }) => roomId === value) : [];
  return (
    <Column gap="none">
      {shown.slice(0, drawn).map((place) => (
        <Room
          key={place.value ?? UNSET_OPTION}
          place={place}
          boxes={boxesOf(place)}
          ticking={ticking}
        />
      ))}
      {more}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { marginRight: -space.md }, end: { width: TAP_SIZE } });
