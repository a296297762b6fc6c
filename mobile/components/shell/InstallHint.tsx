/** Only the web app has to be added to the home screen. */
export function InstallHint(): null {
  return null;
}
