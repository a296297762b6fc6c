import { Fragment, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useCovered } from './layers';
import type { OverlayProps } from './Overlay';

/** In a browser, Modal is a plain element that keeps the focus inside and closes on Escape. */
export function Layer({ label, onClose, children }: OverlayProps): ReactElement {
  const covered = useCovered();
  return (
    <Modal transparent aria-hidden={covered} aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

export const UnderLayers = Fragment;
