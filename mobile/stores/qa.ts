import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Verdict } from '@smart-home/domain/schemas/review';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSession } from './session';

/** A verdict in progress. The comment is kept when the manager flips to Approve and back. */
export interface Mark {
  verdict: Verdict['verdict'];
  comment: string;
}

export type Marks = Partial<Record<string, Mark>>;

const MOST_DRAFTS = 50;

/** Marks by task, for each review in progress, most recently touched last. */
export const useDrafts = create(
  persist<{ drafts: Record<string, Marks> }>(() => ({ drafts: {} }), {
    name: 'verdicts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Marks belong to one manager and one round of one job. */
export function draftKey(memberId: string, job: { id: string; reviewRound: number }): string {
  return `${memberId}/${job.id}/${job.reviewRound}`;
}

/** Changes one task's mark, or with none forgets the whole draft. */
export function setDraft(key: string, change?: Marks): void {
  useDrafts.setState(({ drafts: { [key]: marks, ...others } }) => {
    const kept = Object.fromEntries(Object.entries(others).slice(-MOST_DRAFTS));
    return { drafts: change ? { ...kept, [key]: { ...marks, ...change } } : kept };
  });
}

/** The queue's property filter, which "Next job" follows too. */
export const useQaProperty = create<{ propertyId: string | undefined }>(() => ({ propertyId: undefined }));

useSession.subscribe(({ member }, before) => {
  if (member?.id !== before.member?.id) useQaProperty.setState({ propertyId: undefined });
});
