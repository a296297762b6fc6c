import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/stores/session';

export default function NotFound(): ReactElement {
  return <Redirect href={useSession(({ state }) => state === 'signedIn') ? '/' : '/sign-in'} />;
}
