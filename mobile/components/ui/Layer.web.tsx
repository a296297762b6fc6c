import { Fragment, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** In a browser, Modal is a plain element that keeps the focus inside and closes on Escape. */
export function Layer({ label, onClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export const UnderLayers = Fragment;
