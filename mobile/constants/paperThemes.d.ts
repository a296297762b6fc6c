// Paper's Babel plugin does not know its themes, so importing one by the package's name would load all of Paper.
declare module 'react-native-paper/lib/module/styles/themes' {
  export { MD3DarkTheme } from 'react-native-paper';
}
