import { type BarcodeSettings, CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { color, radius, space, tones } from '@/constants/theme';
import { CameraDenied } from '@/components/ui/CameraDenied';
import { useCamera } from './useCamera';

// Retail barcodes are read too, so that the installer is told why that label is the wrong one.
const BARCODES: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a'],
};
/** `around` is the height kept for the header, heading and footer, so the torch shows without scrolling. */
const HEIGHT = { around: 404, least: 160, most: 360 };

interface Props {
  /** Shown over the picture. */
  caption: string;
  onRead: (code: string) => void;
}

/** The live camera, with its aiming frame and torch. */
export function Scanner({ caption, onRead }: Props): ReactElement {
  const { state, onBroken } = useCamera();
  const [torch, setTorch] = useState(false);
  const height = Math.min(Math.max(useWindowDimensions().height - HEIGHT.around, HEIGHT.least), HEIGHT.most);
  // On the web the camera keeps calling its first handler, even after it unmounts.
  const handler = useRef<Props['onRead']>(undefined);
  useEffect(() => {
    handler.current = onRead;
    return () => (handler.current = undefined);
  }, [onRead]);

  if (state === 'denied') return <CameraDenied instead="Type the serial or code below" />;
  if (state === 'broken') {
    return (
      <Notice tone="pending" title="The camera could not start" message="Type the serial or code below." />
    );
  }
  return (
    <View role="group" aria-label="Scanner" style={[styles.scanner, { height }]}>
      <View style={styles.aim}>
        {state === 'ready' && (
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={BARCODES}
            onBarcodeScanned={({ data, raw }) => handler.current?.(raw || data)}
            onMountError={onBroken}
          />
        )}
        <View style={styles.frame}>
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner]} />
          ))}
        </View>
      </View>
      <View style={styles.bar}>
        <AppText role="status" variant="label">
          {state === 'ready' ? caption : 'Starting the camera…'}
        </AppText>
        <IconButton
          glass
          icon={torch ? FlashlightOff : Flashlight}
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const LINE = 4;
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: LINE, borderLeftWidth: LINE, borderTopLeftRadius: radius.card },
  { top: 0, right: 0, borderTopWidth: LINE, borderRightWidth: LINE, borderTopRightRadius: radius.card },
  { bottom: 0, left: 0, borderBottomWidth: LINE, borderLeftWidth: LINE, borderBottomLeftRadius: radius.card },
  {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE,
    borderRightWidth: LINE,
    borderBottomRightRadius: radius.card,
  },
];

const styles = StyleSheet.create({
  scanner: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: color.black },
  aim: { flex: 1, alignItems: 'center', padding: space.lg },
  frame: { flex: 1, aspectRatio: 1, maxWidth: '100%' },
  corner: { position: 'absolute', width: 36, height: 36, borderColor: tones.progress },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    backgroundColor: color.raised,
  },
});
