// All that the web app fetches after its first screen. It is one file, because Expo moves whatever two
// such files share back into the start-up bundle.
export * from './code';
export const routeFiles = require.context('../app', true, /\.tsx$/);
