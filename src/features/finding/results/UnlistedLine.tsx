import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { searchCopy } from '@/i18n/search';
import { Button } from '@/ui/Button';
import { Inline, layout } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';
import { space, useTheme } from '@/ui/theme';

interface UnlistedLineProps {
  text: string;
  showLabel: string;
  onShow: () => void;
}

/** Mentions items that the list leaves out, with one tap to see them. */
export function UnlistedLine({ text, showLabel, onShow }: UnlistedLineProps): ReactElement {
  const { colors, radius } = useTheme();
  return (
    <Inline
      style={[styles.line, { backgroundColor: colors.accentSoft, borderRadius: radius.control }]}
    >
      <LiveText variant="small" style={layout.grow}>
        {text}
      </LiveText>
      <Button
        variant="plain"
        label={searchCopy.showOutside}
        spokenLabel={showLabel}
        onPress={onShow}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: space.md, paddingRight: space.xs, marginVertical: space.xs },
});
