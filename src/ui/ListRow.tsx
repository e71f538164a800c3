import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { Icon } from './Button';
import { Column, layout } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { ROUND, space, useTheme } from './theme';

interface RowContent {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** Quiet text at the end, such as a count or the current setting. */
  detail?: string;
  /** Without side padding, for rows outside a card. */
  bare?: boolean;
}

type RowProps = RowContent &
  Omit<TappableProps, 'label' | 'children'> & { start?: ReactNode; end?: ReactNode };

function Row({
  title,
  subtitle,
  icon: Glyph,
  detail,
  bare,
  start,
  end,
  style,
  ...tappable
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const subtitleId = useId();
  return (
    <Tappable
      {...tappable}
      label={detail === undefined ? title : `${title}, ${detail}`}
      accessibilityHint={subtitle}
      aria-describedby={subtitle && subtitleId}
      style={[styles.row, !bare && layout.gutters, style]}
    >
      {start}
      {Glyph && <Glyph size={22} color={colors.accent} />}
      <View style={layout.wordsAndFigure}>
        <Column gap="none" style={layout.words}>
          <AppText>{title}</AppText>
          {subtitle && (
            <AppText id={subtitleId} variant="small" tone="muted">
              {subtitle}
            </AppText>
          )}
        </Column>
        {detail !== undefined && (
          <AppText variant="small" tone="muted" style={layout.shrink}>
            {detail}
          </AppText>
        )}
      </View>
      {end}
    </Tappable>
  );
}

/** A row that leads somewhere or does something. */
export function ListRow(
  props: RowContent & { onPress: () => void; disabled?: boolean },
): ReactElement {
  return <Row {...props} end={<ChevronRight size={20} color={useTheme().colors.muted} />} />;
}

export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const { colors } = useTheme();
  const paint = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.muted };
  return (
    <View style={[styles.mark, layout.centered, round && styles.round, paint]}>
      {checked && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

interface SwitchProps extends RowContent {
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

export function CheckRow({
  checked,
  onChange,
  role = 'checkbox',
  indented,
  ...row
}: SwitchProps & { role?: 'checkbox' | 'radio'; indented?: boolean }): ReactElement {
  return (
    <Row
      {...row}
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={indented && styles.indented}
      start={<CheckMark checked={checked} round={role === 'radio'} />}
    />
  );
}

/** The whole row is the switch, which a bare system switch is too small to be. */
export function ToggleRow({ checked, onChange, ...row }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        checked && styles.on,
        { backgroundColor: checked ? colors.accent : colors.muted },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: colors.card }]} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      end={track}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  indented: { marginLeft: space.xl },
  mark: { width: 22, height: 22, borderWidth: 1.5, borderRadius: 6 },
  round: { borderRadius: ROUND },
  track: { width: 48, padding: 3, borderRadius: ROUND },
  on: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: ROUND },
});
