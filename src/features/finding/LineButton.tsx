import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { space } from '@/ui/theme';

interface LineButtonProps {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
}

/** A button in the size of the small text that it stands beside, so that several fit on a line. */
export const LineButton = memo(function LineButton({
  label,
  spokenLabel,
  onPress,
}: LineButtonProps): ReactElement {
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={onPress}
      style={[layout.centered, styles.button]}
    >
      <AppText variant="smallStrong" tone="accent">
        {label}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({ button: { paddingHorizontal: space.sm } });
