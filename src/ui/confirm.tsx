import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { commonCopy } from '@/i18n/common';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card, Inline, layout } from './layout';
import { observable } from './observable';
import { Overlay } from './Overlay';
import { space } from './theme';

interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

const open = observable<(Question & { answer: (confirmed: boolean) => void }) | null>(null);

/** Asks in the app's own dialog, which works on all three platforms. */
export function confirm(question: Question): Promise<boolean> {
  open.get()?.answer(false);
  return new Promise((resolve) => {
    open.set({
      ...question,
      answer(confirmed) {
        open.set(null);
        resolve(confirmed);
      },
    });
  });
}

export function confirmDelete(title: string, message: string): Promise<boolean> {
  return confirm({ title, message, confirm: commonCopy.delete, destructive: true });
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({ ...commonCopy.discard, destructive: true });
}

export function DialogHost(): ReactElement | null {
  const question = open.useValue();
  if (!question) return null;

  const { title, message, cancel = commonCopy.cancel, destructive, answer } = question;
  return (
    <Overlay
      key={title}
      label={title}
      onClose={() => answer(false)}
      style={[layout.centered, styles.margins]}
    >
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.words}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText tone="muted">{message}</AppText>
        </ScrollView>
        <Inline wrap>
          <Button grow variant="secondary" label={cancel} onPress={() => answer(false)} />
          <Button
            grow
            variant={destructive ? 'danger' : 'primary'}
            label={question.confirm}
            onPress={() => answer(true)}
          />
        </Inline>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: space.xl, paddingVertical: space.xxl * 2 },
  dialog: { width: '100%', maxWidth: 420, flexShrink: 1, padding: space.xl, gap: space.xl },
  words: { gap: space.sm },
});
