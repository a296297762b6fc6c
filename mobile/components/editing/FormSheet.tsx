import { type ComponentProps, type ReactElement, useState } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { DiscardSheet } from './DiscardSheet';
import { useBrowserExits } from './useBrowserExits';

/** A Sheet that asks before it closes on typed text. */
export function FormSheet({
  dirty = false,
  onClose,
  children,
  ...sheet
}: ComponentProps<typeof Sheet>): ReactElement {
  const [asking, setAsking] = useState(false);
  useBrowserExits(dirty, () => setAsking(true));
  return (
    <Sheet {...sheet} dirty={dirty} onClose={dirty ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardSheet onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
