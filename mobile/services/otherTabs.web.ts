export function onOtherTabWrite(listener: (key: string, value: string | null) => void): void {
  window.addEventListener('storage', ({ key, newValue }) => key && listener(key, newValue));
}
