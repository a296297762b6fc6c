import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { findBarcodes } from './findBarcodes.web';
import type { LiveCameraProps } from './props';

const PAUSE_MS = 150;
const UNAVAILABLE = ['NotAllowedError', 'NotFoundError', 'NotSupportedError'];
const BACK_CAMERA = { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1080 } };

/** What a phone's browser adds to the standard's list. */
type Capabilities = MediaTrackCapabilities & { torch?: boolean; zoom?: { min: number; max: number } };

/** In place of expo-camera's, which on the web misplaces barcodes and never says that decoding failed. */
export function LiveCamera({ torch, zoom, onSight, onFault }: LiveCameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [can, track] = useBackCamera(onFault);
  const lensZooms = can?.zoom !== undefined && can.zoom.min <= 1 && zoom <= can.zoom.max;
  const enlarged = lensZooms ? 1 : zoom;

  useEffect(() => {
    if (video.current && track) video.current.srcObject = new MediaStream([track]);
  }, [track]);

  useEffect(() => {
    const wishes: object[] = [];
    if (can?.torch) wishes.push({ torch });
    if (can?.zoom) wishes.push({ zoom: lensZooms ? zoom : can.zoom.min });
    // A camera that refuses still scans.
    if (wishes.length > 0) track?.applyConstraints({ ...BACK_CAMERA, advanced: wishes }).catch(() => null);
  }, [track, can, torch, zoom, lensZooms]);

  const look = useEffectEvent(async () => (video.current ? findBarcodes(video.current, enlarged) : []));
  const report = useEffectEvent(onSight);
  const fail = useEffectEvent(onFault);
  useEffect(() => {
    let running = true;
    async function scan(): Promise<void> {
      while (running) {
        for (const sighting of await look()) if (running) report(sighting);
        await new Promise((resume) => setTimeout(resume, PAUSE_MS));
      }
    }
    scan().catch(() => running && fail('broken'));
    return () => void (running = false);
  }, []);

  return (
    <video ref={video} autoPlay muted playsInline aria-hidden style={{ ...FILL, scale: `${enlarged}` }} />
  );
}

function useBackCamera(onFault: LiveCameraProps['onFault']): [Capabilities?, MediaStreamTrack?] {
  const [camera, setCamera] = useState<[Capabilities?, MediaStreamTrack?]>([]);
  useEffect(() => {
    const refused = ({ name }: Error): void => onFault(UNAVAILABLE.includes(name) ? 'denied' : 'broken');
    const opening = navigator.mediaDevices.getUserMedia({ video: BACK_CAMERA }).then((stream) => {
      const [track] = stream.getVideoTracks();
      track?.addEventListener('ended', () => onFault('broken'));
      // Older Firefox has no such call.
      setCamera([track?.getCapabilities?.(), track]);
      return track;
    }, refused);
    return () => void opening.then((track) => track?.stop());
  }, [onFault]);
  return camera;
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
