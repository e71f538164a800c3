import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { observable } from './observable';

const layers = observable<string[]>([]);

function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter((other) => other !== id));
  }, [id]);
  return layers.useValue().slice(0, -1).includes(id);
}

/** Above the app and above every earlier layer. */
export function Layer({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const covered = useIsCovered();
  // An iOS Modal is a view controller: two cannot be presented side by side or dismissed together.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
