import { Children, useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

interface LiveTextProps extends AppTextProps {
  /** True while the text is no news, so that a phone does not speak it. */
  quiet?: boolean;
}

/** Text that a screen reader speaks when it appears or changes. Phones ignore `aria-live` on text. */
export function LiveText({ quiet, ...props }: LiveTextProps): ReactElement {
  const words = Children.toArray(props.children).filter((child) => typeof child !== 'object');
  const spoken = quiet || Platform.OS === 'web' ? '' : words.join('');
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
  }, [spoken]);
  return <AppText aria-live="polite" {...props} />;
}
