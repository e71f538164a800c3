import { useEffect, useId, useSyncExternalStore, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { commonCopy } from '@/i18n/common';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card, Inline, layout } from './layout';
import { Overlay } from './Overlay';
import { space } from './theme';

interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  destructive?: boolean;
}

let open: (Question & { answer: (confirmed: boolean) => void }) | null = null;
// iOS presents only from the topmost layer, so each sheet has a host and the newest one draws.
const hosts: string[] = [];
const listeners = new Set<() => void>();

const announce = (): void => listeners.forEach((listener) => listener());

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Asks in the app's own dialog, which works on all three platforms. */
export function confirm(question: Question): Promise<boolean> {
  open?.answer(false);
  return new Promise((resolve) => {
    open = {
      ...question,
      answer(confirmed) {
        open = null;
        announce();
        resolve(confirmed);
      },
    };
    announce();
  });
}

export function DialogHost(): ReactElement | null {
  const id = useId();
  useEffect(() => {
    hosts.push(id);
    announce();
    return () => {
      hosts.splice(hosts.indexOf(id), 1);
      announce();
    };
  }, [id]);
  const question = useSyncExternalStore(subscribe, () => (hosts.at(-1) === id ? open : null));
  if (!question) return null;

  const { title, message, cancel = commonCopy.cancel, destructive, answer } = question;
  return (
    <Overlay label={title} onClose={() => answer(false)} style={[layout.centered, styles.margins]}>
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
