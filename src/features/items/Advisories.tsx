import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/ui/AppText';
import type { Icon } from '@/ui/Button';
import { Column, layout } from '@/ui/layout';
import { observable } from '@/ui/observable';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

/** From the top. */
const KINDS = ['draft', 'setAside', 'backup', 'storage'] as const;

interface AdvisoryProps {
  kind: (typeof KINDS)[number];
  icon: Icon;
  /** Fits one line. The details and the remedy are where `onPress` leads. */
  title: string;
  tone?: 'accent' | 'warning';
  /** Comes and goes with the list's rows, in the same frame, so that it never moves them. */
  onlyAboveItems?: boolean;
  onPress: () => void;
}

const posted = observable<ReadonlyMap<string, AdvisoryProps>>(new Map());

/** Puts a line above the Item List for as long as it is mounted, wherever that is. */
export function Advisory(props: AdvisoryProps): null {
  const id = useId();
  useEffect(() => posted.set(new Map(posted.get()).set(id, props)), [id, props]);
  useEffect(
    () => () => posted.set(new Map([...posted.get()].filter(([other]) => other !== id))),
    [id],
  );
  return null;
}

export function Advisories({ hasItems }: { hasItems: boolean }): ReactElement | null {
  const { colors, radius } = useTheme();
  const lines = [...posted.useValue()]
    .filter(([, { onlyAboveItems }]) => hasItems || !onlyAboveItems)
    .sort(([, a], [, b]) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
  if (lines.length === 0) return null;
  return (
    <Column gap="sm" style={styles.lines}>
      {lines.map(([id, { icon: Glyph, title, tone = 'accent', onPress }]) => (
        <Tappable
          key={id}
          label={title}
          onPress={onPress}
          style={[
            styles.line,
            { backgroundColor: colors[`${tone}Soft`], borderRadius: radius.control },
          ]}
        >
          <Glyph size={20} color={colors[tone]} />
          <AppText variant="smallStrong" numberOfLines={2} style={layout.grow}>
            {title}
          </AppText>
          <ChevronRight size={20} color={colors.muted} />
        </Tappable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: space.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
