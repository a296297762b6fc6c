import type { Sighting } from '@smart-home/domain/rules/scanning';

export const ZOOMS = [1, 2, 4] as const;
export type Zoom = (typeof ZOOMS)[number];

export type CameraFault = 'denied' | 'broken';

export interface LiveCameraProps {
  torch: boolean;
  zoom: Zoom;
  /** Called for each barcode in view, several times a second. */
  onSight: (sighting: Sighting) => void;
  onFault: (fault: CameraFault) => void;
}
