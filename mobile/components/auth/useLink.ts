import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { RequestError } from '@/services/sync/requestError';

interface Link {
  token: string;
  /** The server has refused it for good. */
  spent: boolean;
  /** Waits for a sign-in by this link, then goes to Today. Any failure but a spent link is thrown. */
  spend: (signingIn: Promise<void>) => Promise<void>;
}

export function isSpent(error: unknown): boolean {
  return error instanceof RequestError && (error.code === 'link_spent' || error.fields?.token !== undefined);
}

/** The token in the address. Opening the page must not use it up, because mail scanners open links too. */
export function useLink(): Link {
  const token = String(useLocalSearchParams().token ?? '');
  // A second link can open while this screen still shows the first.
  const [spentToken, setSpentToken] = useState('');
  const [signedIn, setSignedIn] = useState(false);
  // An effect, because the route guards allow Today only after the next render.
  useEffect(() => {
    if (signedIn) router.dismissTo('/');
  }, [signedIn]);

  async function spend(signingIn: Promise<void>): Promise<void> {
    try {
      await signingIn;
      setSignedIn(true);
    } catch (error) {
      if (!isSpent(error)) throw error;
      setSpentToken(token);
    }
  }
  return { token, spent: token === '' || token === spentToken, spend };
}
