import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Emoji } from './AppText';
import { Column, layout } from './layout';
import { space } from './theme';

interface PlaceholderProps {
  emoji: string;
  title: string;
  body: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is empty, gone or could not be read. */
export function Placeholder({ emoji, title, body, children }: PlaceholderProps): ReactElement {
  return (
    <Column gap="sm" style={[layout.centered, styles.frame]}>
      <Emoji symbol={emoji} size={52} />
      <AppText variant="title" role="heading" centered style={styles.text}>
        {title}
      </AppText>
      <AppText tone="muted" centered style={styles.text}>
        {body}
      </AppText>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, paddingVertical: space.xl, paddingHorizontal: space.lg },
  text: { width: '100%', maxWidth: 420 },
  actions: { marginTop: space.lg, width: '100%', maxWidth: 320 },
});
