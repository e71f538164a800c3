import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { useTheme } from './theme';

interface DisclosureProps {
  title: string;
  open: boolean;
  onToggle: (open: boolean) => void;
  /** For a line of status, which is quieter than a control. */
  small?: boolean;
  tone?: 'accent' | 'muted' | 'warning';
  children?: ReactNode;
}

export function Disclosure({
  title,
  open,
  onToggle,
  small,
  tone = 'accent',
  children,
}: DisclosureProps): ReactElement {
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <>
      <Tappable
        label={title}
        aria-expanded={open}
        onPress={() => onToggle(!open)}
        style={layout.inline}
      >
        <AppText variant={small ? 'small' : 'control'} tone={tone} style={layout.grow}>
          {title}
        </AppText>
        <Chevron size={22} color={useTheme().colors[tone]} />
      </Tappable>
      {open && children}
    </>
  );
}
