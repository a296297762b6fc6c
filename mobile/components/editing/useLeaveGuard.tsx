import { type Href, router, useNavigation, usePathname } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { openSection } from '@/services/navigation';
import { DiscardSheet } from './DiscardSheet';
import { useBrowserExits } from './useBrowserExits';

interface LeaveGuard {
  /** The question, for the editor to render. */
  question: ReactNode;
  /** Lets the editor close unasked, once its work is saved. */
  release: () => void;
}

/** Asks before an editor with unsaved work is left. */
export function useLeaveGuard(dirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const pathname = usePathname();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();
  useBrowserExits(dirty, router.back);
  usePreventRemove(dirty, ({ data }) => {
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  const release = (): void => {
    released.current = true;
  };
  // A drawer row closes the stack and then opens its section. Only the closing is held back, so
  // the section may already lie on top of the editor.
  const discard = (): void => {
    setHeld(undefined);
    release();
    if (held && navigation.isFocused()) navigation.dispatch(held);
    else openSection(pathname as Href);
  };
  const keep = (): void => {
    setHeld(undefined);
    if (!navigation.isFocused()) router.back();
  };
  return { question: held && <DiscardSheet onDiscard={discard} onKeep={keep} />, release };
}
