import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The open layers, with the top one last. Screen readers are kept to that one. */
const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as a layer, and says whether another lies over it. */
export function useCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useLayers(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
}

export const useAnyLayer = (): boolean => useLayers(({ ids }) => ids.length > 0);
