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
  children?: ReactNode;
}

export function Disclosure({ title, open, onToggle, children }: DisclosureProps): ReactElement {
  const Chevron = open ? ChevronUp : ChevronDown;
  return (
    <>
      <Tappable
        label={title}
        aria-expanded={open}
        onPress={() => onToggle(!open)}
        style={layout.inline}
      >
        <AppText variant="control" tone="accent" style={layout.grow}>
          {title}
        </AppText>
        <Chevron size={22} color={useTheme().colors.accent} />
      </Tappable>
      {open && children}
    </>
  );
}
