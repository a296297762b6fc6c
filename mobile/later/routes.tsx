import { type ComponentType, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '@/components/ui/EmptyState';
import { NotLoaded } from '@/components/ui/Loaded';
import { ROUTES } from '@/constants/routes';
import { fetchLaterCode, useLater, useLaterCode } from './load.web';

interface RouteFile {
  default: ComponentType;
}

const NOT_FETCHED = { message: 'Part of the app did not arrive.' };

// Only these are in the web's start-up bundle.
const firstFiles = require.context(
  '../app',
  true,
  /(_layout|\+not-found|\(auth\)\/sign-in|\(installer\)\/index)\.tsx$/,
);

const laterFiles = new Map(
  Object.entries(ROUTES)
    .flatMap(([group, names]) => names.map((name) => `./(${group})/${name}.tsx`))
    .filter((path) => !firstFiles.keys().includes(path))
    .map((path): [string, RouteFile] => [path, { default: () => <LaterScreen path={path} /> }]),
);

/** The `app` folder, in the form that Expo Router reads it. */
export const routes: typeof firstFiles = Object.assign(
  (path: string) => laterFiles.get(path) ?? firstFiles(path),
  {
    id: 'app',
    keys: () => [...firstFiles.keys(), ...laterFiles.keys()],
    resolve: (path: string) => path,
  },
);

function LaterScreen({ path }: { path: string }): ReactElement {
  const file = useLaterCode()?.routeFiles<RouteFile>(path);
  return file ? <file.default /> : <Waiting />;
}

function Waiting(): ReactElement {
  const failed = useLater((later) => later.failed);
  useEffect(fetchLaterCode, []);
  // A new release may have replaced the file, and only a reload finds the new one.
  return (
    <View style={styles.middle}>
      {failed ? <NotLoaded error={NOT_FETCHED} refetch={() => location.reload()} /> : <Loading />}
    </View>
  );
}

const styles = StyleSheet.create({ middle: { flex: 1, justifyContent: 'center' } });
