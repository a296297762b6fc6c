import { createContext, useContext } from 'react';
import { type GroundName, grounds } from '@/constants/theme';

/** Tells text and fields what they are drawn on: `<Ground value="blue">`. */
export const Ground = createContext<GroundName>('dark');

export function useGround(): (typeof grounds)[GroundName] {
  return grounds[useContext(Ground)];
}
