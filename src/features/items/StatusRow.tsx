import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/AppText';
import type { LabelledAction } from '@/ui/Banner';
import { Button, type Icon } from '@/ui/Button';
import { Column, Inline, layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

interface StatusRowProps {
  icon: Icon;
  title: string;
  spokenLabel?: string;
  onPress: () => void;
  /** What changes the state that the row tells. */
  action: LabelledAction;
  children?: ReactNode;
}

/** Under an item's name: where it is, or who has it. */
export function StatusRow({
  icon: Glyph,
  title,
  spokenLabel,
  onPress,
  action,
  children,
}: StatusRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Inline wrap gap="none" style={styles.row}>
      <Tappable
        label={spokenLabel ?? null}
        onPress={onPress}
        style={[layout.words, layout.inline, styles.status]}
      >
        <Glyph size={22} color={colors.accent} />
        <Column grow gap="none">
          <AppText variant="control">{title}</AppText>
          {children}
        </Column>
      </Tappable>
      <Button variant="plain" {...action} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingRight: space.sm },
  status: { gap: space.md, paddingLeft: space.lg, paddingVertical: space.md },
});
