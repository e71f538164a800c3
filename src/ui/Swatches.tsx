import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipCloud } from './Chip';
import type { Option } from './ChoiceField';
import { Field } from './Field';
import { layout } from './layout';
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
      <ChipCloud label={label}>
        {options.map((option) => (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={layout.centered}
          >
            <View style={[styles.swatch, layout.centered, { backgroundColor: option.color }]}>
              {option.value === value && (
                <Check size={20} strokeWidth={3} color={inkOn(option.color)} />
              )}
            </View>
          </Tappable>
        ))}
      </ChipCloud>
    </Field>
  );
}

const styles = StyleSheet.create({ swatch: { width: 40, height: 40, borderRadius: ROUND } });
