import { use, useId, useLayoutEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

import { CarriedContexts, openLayers, type LayerProps } from './stack';

/** Has `LayerHost` draw its children above the app and above every earlier layer. */
export function Layer(props: LayerProps): null {
  const id = useId();
  let { children } = props;
  for (const Carried of use(CarriedContexts))
    children = <Carried value={use(Carried)}>{children}</Carried>;

  useLayoutEffect(() => {
    // A browser's keyboard leaves with the focus, which must be free to return to its field.
    if (Platform.OS !== 'web') Keyboard.dismiss();
    return () => openLayers.set(openLayers.get().filter((layer) => layer.id !== id));
  }, [id]);

  useLayoutEffect(() => {
    const layers = [...openLayers.get()];
    const place = layers.findIndex((layer) => layer.id === id);
    layers[place === -1 ? layers.length : place] = { ...props, id, children };
    openLayers.set(layers);
  });
  return null;
}
