import { hasRole, ROLES } from '@smart-home/domain/rules/roles';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ROUTES } from '@/constants/routes';
import { color } from '@/constants/theme';
import { useSession } from '@/stores/session';
import { PRESENTATION, screenLayout } from './coveredScreens';
import { ScreenFailure } from './Failure';

const OPTIONS = {
  headerShown: false,
  presentation: PRESENTATION,
  contentStyle: { backgroundColor: color.canvas },
};

const screensOf = (group: keyof typeof ROUTES): ReactElement[] =>
  ROUTES[group].map((name) => <Stack.Screen key={name} name={`(${group})/${name}`} />);

/** One stack for the whole app, so Back works across groups; each group is open to its role and those above. */
export function GuardedRoutes(): ReactElement {
  const role = useSession(({ state, member }) => (state === 'signedIn' ? member?.role : undefined));
  return (
    <Stack screenOptions={OPTIONS} screenLayout={screenLayout} unstable_screenErrorBoundary={ScreenFailure}>
      <Stack.Protected guard={role === undefined}>{screensOf('auth')}</Stack.Protected>
      {ROLES.map((needed) => (
        <Stack.Protected key={needed} guard={role !== undefined && hasRole(role, needed)}>
          {screensOf(needed)}
        </Stack.Protected>
      ))}
      {screensOf('links')}
    </Stack>
  );
}
