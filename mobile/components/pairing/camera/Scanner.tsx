import { FRAME } from '@smart-home/domain/rules/scanning';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CameraDenied } from '@/components/ui/CameraDenied';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Touch } from '@/components/ui/Touch';
import { color, radius, size, space, tones } from '@/constants/theme';
import { LiveCamera } from './LiveCamera';
import { type LiveCameraProps, type Zoom, ZOOMS } from './props';
import { useCamera } from './useCamera';

/** `around` is the height kept for the header, heading, controls and footer. */
const PICTURE = { around: 540, least: 140, most: 300 };

interface Props extends Pick<LiveCameraProps, 'onSight'> {
  caption: string;
  /** Shown at the foot of the picture. */
  children?: ReactNode;
}

/** The live camera and its aiming frame. The controls are on top, where a growing footer cannot cover them. */
export function Scanner({ caption, onSight, children }: Props): ReactElement {
  const { state, onFault, restart } = useCamera();
  const [torch, setTorch] = useState(false);
  // Recent iPhones cannot focus close enough for a small code to fill the frame.
  const [zoom, setZoom] = useState<Zoom>(2);
  const height = Math.min(
    Math.max(useWindowDimensions().height - PICTURE.around, PICTURE.least),
    PICTURE.most,
  );

  if (state === 'denied') return <CameraDenied instead="Type the serial or code below" />;
  if (state === 'broken') {
    return (
      <Notice tone="pending" title="The camera could not start" message="Type the serial or code below.">
        <Button variant="secondary" label="Try the camera again" onPress={restart} />
      </Notice>
    );
  }
  return (
    <View role="group" aria-label="Scanner" style={styles.scanner}>
      <View style={styles.bar}>
        <AppText role="status" variant="label" style={styles.caption}>
          {state === 'ready' ? caption : 'Starting the camera…'}
        </AppText>
        <Touch
          aria-label={`Zoom ${zoom}×`}
          onPress={() => setZoom(ZOOMS.find((step) => step > zoom) ?? ZOOMS[0])}
          style={styles.zoom}
        >
          <View style={styles.zoomFace}>
            <AppText variant="strong">{zoom}×</AppText>
          </View>
        </Touch>
        <IconButton
          glass
          icon={torch ? FlashlightOff : Flashlight}
          label={torch ? 'Turn torch off' : 'Turn torch on'}
          onPress={() => setTorch(!torch)}
        />
      </View>
      <View style={[styles.picture, { height }]}>
        {state === 'ready' && <LiveCamera torch={torch} zoom={zoom} onSight={onSight} onFault={onFault} />}
        <View style={styles.frame}>
          {CORNERS.map((corner, index) => (
            <View key={index} style={[styles.corner, corner]} />
          ))}
        </View>
        <View style={styles.foot}>{children}</View>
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
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, backgroundColor: color.raised },
  caption: { flex: 1 },
  zoom: { minWidth: size.touch, minHeight: size.touch, padding: space.xs, borderRadius: radius.sheet },
  zoomFace: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: color.glass,
  },
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  frame: { width: `${FRAME.width * 100}%`, height: `${FRAME.height * 100}%` },
  corner: { position: 'absolute', width: 36, height: 36, borderColor: tones.progress },
  foot: { position: 'absolute', bottom: space.sm },
});
