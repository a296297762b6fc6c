import { create } from 'zustand';

export const useDrawerOpen = create<boolean>(() => false);
