import type { CSSProperties, ReactElement } from 'react';
import type { BackstageProps } from './Backstage';

const SHOWN: CSSProperties = { position: 'absolute', inset: 0, display: 'flex', flexDirection: 'column' };
const HIDDEN: CSSProperties = { ...SHOWN, visibility: 'hidden' };

/** In a browser, only `visibility` also keeps the Tab key out. */
export function Backstage({ hidden, children }: BackstageProps): ReactElement {
  return <div style={hidden ? HIDDEN : SHOWN}>{children}</div>;
}
