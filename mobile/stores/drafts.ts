import { create } from 'zustand';
import { sync } from '@/services/device';
import { folderOf } from '@/services/sync/records';

/** A form about a job that the installer has begun and not sent. */
export interface Draft {
  /** Names the form and its task, because the draft can outlast both on this phone. */
  heading: string;
  /** Ticked steps, or the chosen reason. */
  chosen: string[];
  text: string;
}

export interface DraftPlace {
  form: 'troubleshoot' | 'block' | 'redo' | 'hold';
  jobId: string;
  taskId?: string;
  heading: string;
}

type Change = Partial<Omit<Draft, 'heading'>>;

const BLANK: Draft = { heading: '', chosen: [], text: '' };

/** By `keyOf`. A draft that was cleared stays as undefined, so that a late read cannot bring it back. */
export const useDrafts = create<Partial<Record<string, Draft>>>(() => ({}));

const memberId = (): string | undefined => sync.session.getState().member?.id;
const folderFor = (member: string): string => `${folderOf(member)}draft/`;
const keyOf = ({ jobId, taskId = '', form }: DraftPlace): string => `${jobId}/${taskId}/${form}`;

export function useDraft(place: DraftPlace): Draft {
  return useDrafts((drafts) => drafts[keyOf(place)] ?? BLANK);
}

export function draftAt(place: DraftPlace): Draft | undefined {
  return useDrafts.getState()[keyOf(place)];
}

export function changeDraft(place: DraftPlace, change: Change): void {
  const member = memberId();
  if (!member) return;
  const changed = { ...BLANK, ...draftAt(place), ...change, heading: place.heading };
  const draft = changed.text === '' && changed.chosen.length === 0 ? undefined : changed;
  useDrafts.setState({ [keyOf(place)]: draft });
  sync.disk.write(folderFor(member) + keyOf(place), draft);
}

export function clearDraft(place: DraftPlace): void {
  changeDraft(place, BLANK);
}

async function load(): Promise<void> {
  const member = memberId();
  useDrafts.setState({}, true);
  if (!member) return;
  const saved = (await sync.disk.read(folderFor(member))) as Map<string, Draft>;
  if (member === memberId()) useDrafts.setState((typed) => ({ ...Object.fromEntries(saved), ...typed }));
}

void load();
sync.session.subscribe(({ member }, before) => member?.id !== before.member?.id && void load());
