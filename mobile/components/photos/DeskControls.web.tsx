import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useBrowserBack } from '@/hooks/useBrowserBack.web';
import type { DeskControlsProps } from './DeskControls';

export const ZOOM_HINT = 'Pinch, scroll or double-tap to zoom';

const STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };
const MOST_ZOOM = 6;
const WHEEL_TO_DOUBLE = 250;
/** A sideways swipe on a trackpad is many events, and ends with a pause this long. */
const SWIPE_GAP_MS = 200;

/** Arrow keys and a sideways wheel change the photo, the wheel zooms at the pointer, and Back closes. */
export function DeskControls({ index, onStep, onClose, children }: DeskControlsProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const lens = useRef<HTMLDivElement>(null);
  const swipedAt = useRef(0);
  const step = useEffectEvent(onStep);
  useBrowserBack(true, onClose);

  useEffect(() => {
    const [outer, inner] = [frame.current, lens.current];
    if (!outer || !inner) return;
    let zoom = 1;
    inner.style.transform = '';

    const follow = ({ clientX, clientY }: MouseEvent): void => {
      const { left, top } = outer.getBoundingClientRect();
      inner.style.transformOrigin = `${clientX - left}px ${clientY - top}px`;
    };
    const turn = (event: WheelEvent): void => {
      event.preventDefault();
      if (Math.abs(event.deltaX) > Math.abs(event.deltaY)) {
        if (zoom === 1 && event.timeStamp - swipedAt.current > SWIPE_GAP_MS) step(Math.sign(event.deltaX));
        swipedAt.current = event.timeStamp;
        return;
      }
      zoom = Math.min(MOST_ZOOM, Math.max(1, zoom * 2 ** (-event.deltaY / WHEEL_TO_DOUBLE)));
      follow(event);
      inner.style.transform = `scale(${zoom})`;
    };
    const press = ({ key, target, altKey, metaKey }: KeyboardEvent): void => {
      const by = STEPS[key];
      if (by && !altKey && !metaKey && !(target instanceof HTMLTextAreaElement)) step(by);
    };

    const listening = new AbortController();
    const { signal } = listening;
    outer.addEventListener('wheel', turn, { signal, passive: false });
    outer.addEventListener('mousemove', follow, { signal });
    window.addEventListener('keydown', press, { signal, capture: true });
    return () => listening.abort();
  }, [index]);

  return (
    <div ref={frame} style={{ ...FILL, overflow: 'hidden' }}>
      <div ref={lens} style={FILL}>
        {children}
      </div>
    </div>
  );
}

const FILL: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
