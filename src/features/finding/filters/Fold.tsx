import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { commonCopy } from '@/i18n/common';
import { filterCopy } from '@/i18n/filters';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Card, Column, Inline, layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

interface FoldProps {
  title: string;
  summary: string;
  active: boolean;
  startOpen?: boolean;
  /** Keeps it open, so that a message inside stays in view. */
  held?: boolean;
  onClear?: () => void;
  /** Called once a tap has opened it, with its place among its siblings. */
  onOpened: (top: number) => void;
  children: ReactNode;
}

/** One part of the filter sheet. Closed, it says what it is set to. */
export function Fold({
  title,
  summary,
  active,
  startOpen = false,
  held,
  onClear,
  onOpened,
  children,
}: FoldProps): ReactElement {
  const { colors } = useTheme();
  const [wanted, setWanted] = useState(startOpen);
  const open = wanted || Boolean(held);
  const isOpening = useRef(false);
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <Card
      flush
      role="group"
      aria-label={filterCopy.form(title)}
      onLayout={({ nativeEvent }) => {
        if (isOpening.current) onOpened(nativeEvent.layout.y);
        isOpening.current = false;
      }}
      style={active && { borderColor: colors.accent }}
    >
      <Inline gap="none">
        <Tappable
          label={commonCopy.fieldValue(title, summary)}
          aria-expanded={open}
          onPress={() => {
            isOpening.current = !open;
            setWanted(!open);
          }}
          style={styles.header}
        >
          <Chevron size={20} color={colors.muted} />
          <AppText variant="strong" style={layout.shrink}>
            {title}
          </AppText>
          <AppText
            variant="small"
            tone={active ? 'accent' : 'muted'}
            numberOfLines={1}
            style={styles.summary}
          >
            {open ? '' : summary}
          </AppText>
        </Tappable>
        {open && onClear && (
          <Button
            variant="plain"
            label={filterCopy.clear}
            spokenLabel={commonCopy.clearField(title)}
            onPress={onClear}
          />
        )}
      </Inline>
      {open && (
        <Column gap="xs" style={styles.body}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  summary: { flex: 1, textAlign: 'right' },
  body: { paddingHorizontal: space.md, paddingBottom: space.md },
});
