import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactElement, useState } from 'react';
import { type LayoutRectangle, Platform, StyleSheet } from 'react-native';
import type { LiveCameraProps, Zoom } from './props';

// Retail barcodes are read too, so that the installer is told why that label is the wrong one.
const BARCODES: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a'],
};

/**
 * expo-camera's `zoom` is relative to the lens's greatest zoom, which it does not tell: a power of it on iOS, and
 * a share of it on Android. So each step is near its name only, for a lens of 128× and of 8×.
 */
const zoomShare = (zoom: Zoom): number => (Platform.OS === 'ios' ? Math.log2(zoom) / 7 : zoom / 8);

/** The back camera's picture, filling its parent. */
export function LiveCamera({ torch, zoom, onSight, onFault }: LiveCameraProps): ReactElement {
  const [picture, setPicture] = useState<LayoutRectangle>();

  // The phone scans more than it shows. `bounds` is in the view's points, and may lie beyond its edges.
  function onScanned({ data, raw, bounds }: BarcodeScanningResult): void {
    if (!picture) return;
    const code = raw || data;
    if (!bounds?.size.width && !bounds?.size.height) return onSight({ code });
    const { origin, size } = bounds;
    const x = (origin.x + size.width / 2) / picture.width;
    const y = (origin.y + size.height / 2) / picture.height;
    onSight({ code, at: { x, y } });
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      zoom={zoom === 1 ? 0 : zoomShare(zoom)}
      barcodeScannerSettings={BARCODES}
      onLayout={({ nativeEvent }) => setPicture(nativeEvent.layout)}
      onBarcodeScanned={onScanned}
      onMountError={() => onFault('broken')}
    />
  );
}
