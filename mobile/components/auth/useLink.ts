import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { RequestError } from '@/services/http';
import { startSession } from '@/stores/session';

interface Link {
  token: string;
  /** The server has refused it for good. */
  spent: boolean;
  /** Signs in by the link and goes to Today. Any failure but a spent link is thrown. */
  spend: (fields?: object) => Promise<void>;
}

export function isSpent(error: unknown): boolean {
  return error instanceof RequestError && (error.code === 'link_spent' || error.fields?.token !== undefined);
}

/** The token in the address, which only `spend` uses up: mail scanners load links, scripts and all. */
export function useLink(path: string): Link {
  const token = String(useLocalSearchParams().token ?? '');
  // A second link can open while this screen still shows the first.
  const [spentToken, setSpentToken] = useState('');
  const [signedIn, setSignedIn] = useState(false);
  // After the render in which the route guards open Today.
  useEffect(() => {
    if (signedIn) router.dismissTo('/');
  }, [signedIn]);

  async function spend(fields?: object): Promise<void> {
    try {
      await startSession(path, { ...fields, token });
      setSignedIn(true);
    } catch (error) {
      if (!isSpent(error)) throw error;
      setSpentToken(token);
    }
  }
  return { token, spent: token === '' || token === spentToken, spend };
}
