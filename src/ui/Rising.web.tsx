import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RISE } from './theme/metrics';

/** The browser animates this itself; Reanimated would be a fifth of the download. */
export function Rising(props: ViewProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    if (matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    view.current?.animate(
      { translate: [`0 ${RISE.distance}px`, '0 0'] },
      { duration: RISE.ms, easing: 'ease-out' },
    );
  }, []);
  return <View ref={view} {...props} />;
}
