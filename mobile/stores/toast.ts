import { create } from 'zustand';

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

/** A short confirmation that outlives the screen which raised it. Errors belong on the screen instead. */
export function showToast(message: string): void {
  useToast.setState({ message });
}
