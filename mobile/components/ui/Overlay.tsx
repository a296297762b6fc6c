import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { Layer, UnderLayers } from './Layer';

export interface OverlayProps {
  /** Names it for screen readers. */
  label: string;
  /** Called for Android's Back, the screen reader's escape gesture and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** The one place where sheets, the drawer and full-screen views are drawn. Native Modals can freeze iOS. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <UnderLayers>{children}</UnderLayers>
    </Portal.Host>
  );
}

/**
 * Covers the whole app for as long as it is rendered. Its children are drawn in the host, so they see none of
 * the screen's contexts, such as its route: pass them what they need.
 */
export function Overlay(props: OverlayProps): ReactElement {
  // The field beneath would keep the keyboard, and take what is typed.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Layer {...props} />
    </Portal>
  );
}
