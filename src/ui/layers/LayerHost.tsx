import { NavigationContext, NavigationRouteContext } from 'expo-router/react-navigation';
import { useRef, useState, type Context, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DialogHost } from '../confirm';
import { layout } from '../layout';
import { ThemeContext } from '../theme';
import { ToastHost } from '../toast';
import { modalityProps, useLayerKeys, useLevelFocus } from './modality';
import { CarriedContexts, CoveredContext, openLayers } from './stack';

/** The app or one layer. While covered, it is out of reach of keyboards and screen readers. */
function Level({ covered, ...props }: ViewProps & { covered: boolean }): ReactElement {
  const frame = useRef<View>(null);
  const isLayer = props.role === 'dialog';
  useLevelFocus(frame, { covered, isLayer });
  return (
    <CoveredContext value={covered}>
      <View
        {...props}
        {...modalityProps({ covered, isLayer })}
        ref={frame}
        aria-hidden={covered}
        // Otherwise a phone would move all its children each time that it is covered.
        collapsable={false}
      />
    </CoveredContext>
  );
}

function Levels({ children }: { children: ReactNode }): ReactElement {
  const layers = openLayers.useValue();
  const top = layers.at(-1);
  const above = useRef<View>(null);
  useLayerKeys(above, top?.onClose);
  return (
    <View style={layout.grow}>
      <Level covered={top !== undefined} style={layout.grow}>
        {children}
      </Level>
      <View
        ref={above}
        collapsable={false}
        accessibilityViewIsModal={top !== undefined}
        style={[StyleSheet.absoluteFill, layout.passThrough, layout.clipped]}
      >
        {layers.map((layer) => (
          <Level
            key={layer.id}
            role="dialog"
            aria-label={layer.label}
            covered={layer !== top}
            onAccessibilityEscape={() => layer.onClose()}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </Level>
        ))}
        <ToastHost />
      </View>
    </View>
  );
}

interface LayerHostProps {
  /** The app's contexts that layers read, besides the theme and the opener's route. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- A context's type is invariant.
  contexts?: readonly Context<any>[];
  children: ReactNode;
}

const OWN_CONTEXTS = [ThemeContext, NavigationContext, NavigationRouteContext];

/**
 * Draws every sheet, dialog, viewer and toast as a plain view over the app. The system's share
 * sheet, pickers and keyboard therefore come out on top of them.
 */
export function LayerHost({ contexts = [], children }: LayerHostProps): ReactElement {
  const [carried] = useState(() => [...OWN_CONTEXTS, ...contexts] as Context<unknown>[]);
  return (
    <CarriedContexts value={carried}>
      <Levels>{children}</Levels>
      <DialogHost />
    </CarriedContexts>
  );
}
