import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Column, Inline } from './layout';
import { LiveText } from './LiveText';
import { space, useTheme, type Signal } from './theme';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone?: Signal;
  children: ReactNode;
  actions?: readonly LabelledAction[];
}

/** Something that the owner should know, for as long as it holds. */
export function Banner({ tone = 'accent', children, actions = [] }: BannerProps): ReactElement {
  const { colors, radius } = useTheme();
  return (
    <Column
      gap="none"
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Soft`], borderRadius: radius.control },
      ]}
    >
      <LiveText variant="small">{children}</LiveText>
      {actions.length > 0 && (
        <Inline wrap style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="plain" {...action} />
          ))}
        </Inline>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md },
  actions: { marginHorizontal: -space.sm, marginBottom: -space.md, rowGap: 0 },
});
