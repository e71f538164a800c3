import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from './ChoiceField';
import { Field } from './Field';
import { Inline, layout } from './layout';
import { Tappable } from './Tappable';
import { ROUND } from './theme';
import { inkOn } from './theme/color';

interface SwatchesProps<Value> {
  label: string;
  options: readonly (Option<Value> & { color: string })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Swatches<Value>({
  label,
  options,
  value,
  onChange,
}: SwatchesProps<Value>): ReactElement {
  return (
    <Field label={label}>
      <Inline wrap gap="none" role="radiogroup" aria-label={label} style={styles.rows}>
        {options.map((option) => (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[layout.centered, styles.sixth]}
          >
            <View style={[styles.swatch, layout.centered, { backgroundColor: option.color }]}>
              {option.value === value && (
                <Check size={20} strokeWidth={3} color={inkOn(option.color)} />
              )}
            </View>
          </Tappable>
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  rows: { maxWidth: 336 },
  sixth: { width: '16.6%' },
  swatch: { width: 40, height: 40, borderRadius: ROUND },
});
