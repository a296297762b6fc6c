import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Verdict } from '@smart-home/domain/schemas/review';
import { create } from 'zustand';
import { onOtherTabWrite } from '@/services/otherTabs';

/** A verdict in progress. The comment and photos are kept when the manager flips to Approve and back. */
export interface Mark {
  verdict: Verdict['verdict'];
  comment: string;
  photoIds?: string[];
  flagsSeen?: string[];
}

/** A mark belongs to one manager and one round of one job. */
export interface Place {
  memberId: string;
  jobId: string;
  round: number;
  taskId: string;
}

export type PlacedMark = Place & { mark: Mark };

interface Marks {
  marks: Record<string, PlacedMark>;
  storage: 'loading' | 'saved' | 'failed';
}

// One record for each mark, so that two tabs never write over each other's.
const FOLDER = 'verdicts/2/';
/** 0.1.0 kept every mark in this one record. */
const RELEASED = 'verdicts';

export const useMarks = create<Marks>(() => ({ marks: {}, storage: 'loading' }));

const keyOf = ({ memberId, jobId, round, taskId }: Place): string =>
  `${FOLDER}${memberId}/${jobId}/${round}/${taskId}`;

function hold(key: string, placed: PlacedMark | undefined): void {
  useMarks.setState(({ marks: { [key]: _old, ...others } }) => ({
    marks: placed ? { ...others, [key]: placed } : others,
  }));
}

const noteFailure = (): void => useMarks.setState({ storage: 'failed' });

/** With no mark, forgets the one in that place. */
export function setMark(place: Place, mark?: Mark): void {
  const key = keyOf(place);
  const placed = mark && { ...place, mark };
  hold(key, placed);
  (placed ? AsyncStorage.setItem(key, JSON.stringify(placed)) : AsyncStorage.removeItem(key)).catch(
    noteFailure,
  );
}

function parsed<Value>(text: string | null): Value | undefined {
  try {
    return JSON.parse(text ?? '') as Value;
  } catch {
    return undefined;
  }
}

async function releasedMarks(): Promise<PlacedMark[]> {
  const stored = parsed<{ state?: { drafts?: Record<string, Record<string, Mark>> } }>(
    await AsyncStorage.getItem(RELEASED),
  );
  return Object.entries(stored?.state?.drafts ?? {}).flatMap(([draft, marks]) => {
    const [memberId = '', jobId = '', round] = draft.split('/');
    return Object.entries(marks).map(([taskId, mark]) => ({
      memberId,
      jobId,
      round: Number(round),
      taskId,
      mark,
    }));
  });
}

async function load(): Promise<void> {
  const released = await releasedMarks();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(FOLDER));
  const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => parsed<PlacedMark>(text) ?? []);
  const found = Object.fromEntries([...released, ...stored].map((placed) => [keyOf(placed), placed]));
  useMarks.setState(({ marks }) => ({ marks: { ...found, ...marks }, storage: 'saved' }));
  if (released.length === 0) return;
  await AsyncStorage.multiSet(released.map(keyOf).map((key) => [key, JSON.stringify(found[key])]));
  await AsyncStorage.removeItem(RELEASED);
}

load().catch(noteFailure);
onOtherTabWrite((key, text) => key.startsWith(FOLDER) && hold(key, parsed(text)));
