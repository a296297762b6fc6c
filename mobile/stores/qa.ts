import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useMember } from './session';

const useFilters = create(
  persist<{ propertyIds: Partial<Record<string, string>> }>(() => ({ propertyIds: {} }), {
    name: 'qaFilter',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The queue's property filter, which the next unit follows too. Each manager has their own. */
export function useQaProperty(): string | undefined {
  const { id } = useMember();
  return useFilters(({ propertyIds }) => propertyIds[id]);
}

export function setQaProperty(memberId: string, propertyId: string | undefined): void {
  useFilters.setState(({ propertyIds }) => ({ propertyIds: { ...propertyIds, [memberId]: propertyId } }));
}
