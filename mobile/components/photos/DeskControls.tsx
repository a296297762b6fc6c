import type { ReactNode } from 'react';

export const ZOOM_HINT = 'Pinch or double-tap to zoom';

export interface DeskControlsProps {
  /** The photo in view. The zoom ends when it changes. */
  index: number;
  onStep: (by: number) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A phone has no keys or wheel, and its Back is the overlay's. */
export function DeskControls({ children }: DeskControlsProps): ReactNode {
  return children;
}
