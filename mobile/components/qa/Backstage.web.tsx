import type { CSSProperties, ReactElement } from 'react';
import { color } from '@/constants/theme';
import type { BackstageProps } from './Backstage';

const SHEET: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  backgroundColor: color.canvas,
  willChange: 'opacity',
};

// Only `visibility` keeps the Tab key out, but changing it restyles everything inside. Opacity does not.
const STYLES: Record<BackstageProps['state'], CSSProperties> = {
  waiting: { ...SHEET, visibility: 'hidden' },
  ready: SHEET,
  shown: SHEET,
  clear: { ...SHEET, opacity: 0 },
};

export function Backstage({ state, children }: BackstageProps): ReactElement {
  return (
    <div aria-hidden={state !== 'shown'} style={STYLES[state]}>
      {children}
    </div>
  );
}
