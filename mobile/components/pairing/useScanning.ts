import { taskIn } from '@smart-home/domain/rules/jobs';
import { type Choice, chooseCode, GATHER_MS, type Sighting } from '@smart-home/domain/rules/scanning';
import type { Task } from '@smart-home/domain/schemas/task';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { currentJob } from '@/services/edits';
import { buzz } from '@/services/haptics';
import { sentLabels } from '@/stores/memoryOnly';
import type { PairingControls } from './usePairing';

export type ScanState = 'looking' | 'checking' | 'typing' | 'offered' | 'outside' | 'ignored' | 'crowded';

export interface Scanning {
  state: ScanState;
  /** What the field holds, typed or scanned. */
  text: string;
  onSight: (sighting: Sighting) => void;
  onType: (text: string) => void;
  setFocused: (focused: boolean) => void;
  sendText: () => void;
  /** Empties the field. A scanned serial is then passed over, so that the sticker's next barcode is offered. */
  clear: () => void;
  stopIgnoring: () => void;
}

/** Turns the camera's stream of barcodes, and the field beneath it, into one request. */
export function useScanning(task: Task, pairing: PairingControls): Scanning {
  // `label` is there while the text is as the camera read it.
  const [entry, setEntry] = useState<{ text: string; label?: string[] }>({ text: '' });
  const [focused, setFocused] = useState(false);
  const [ignored, setIgnored] = useState<string[]>([]);
  const [wantsLastLabel, setWantsLastLabel] = useState(false);
  const [waiting, setWaiting] = useState<Extract<Choice, { action: 'wait' }>['because']>();
  const sightings = useRef<Sighting[]>([]);
  const [round, setRound] = useState(0);

  const checking = pairing.busy || pairing.question !== undefined;
  const typing = focused || (entry.text !== '' && !entry.label);
  const offered = entry.label !== undefined && !ignored.includes(entry.text);
  const paused = checking || typing;

  function send(code: string, label = [code]): void {
    sentLabels.delete(task.id);
    sentLabels.set(task.id, { jobId: task.jobId, label });
    // If it is refused, the camera must not send it again, nor replace the reason with another code.
    setIgnored([...ignored, ...label]);
    pairing.send({ serial: code });
  }

  const choose = useEffectEvent(() => {
    // Looked up now, since this step may have been built unseen, before that device paired.
    const last = wantsLastLabel ? [] : labelJustPaired(task.id);
    const choice = chooseCode(sightings.current.splice(0), [...ignored, ...last]);
    if (paused) return;
    if (choice.action === 'wait') return setWaiting(choice.because);
    setWaiting(undefined);
    // An offer stays, or it could change under the thumb. One that was sent and refused may be replaced.
    if (choice.action === 'offer' && offered) return;
    buzz('tap');
    pairing.scanAgain();
    setEntry(choice.action === 'offer' ? { text: choice.code, label: choice.label } : { text: '' });
    if (choice.action === 'send') send(choice.code, choice.label);
  });

  useEffect(() => {
    if (round === 0) return;
    // The reason for waiting goes once no barcode has been in view for a while.
    const timers = [setTimeout(choose, GATHER_MS), setTimeout(() => setWaiting(undefined), 6 * GATHER_MS)];
    return () => timers.forEach(clearTimeout);
  }, [round]);

  useEffect(() => {
    // Android's Back hides the keyboard, and leaves the field focused.
    const listener = Keyboard.addListener('keyboardDidHide', () => setFocused(false));
    return () => listener.remove();
  }, []);

  return {
    state: checking ? 'checking' : typing ? 'typing' : offered ? 'offered' : (waiting ?? 'looking'),
    text: entry.text,
    onSight(sighting) {
      if (paused) return;
      if (sightings.current.length === 0) setRound((last) => last + 1);
      sightings.current.push(sighting);
    },
    onType: (text) => setEntry({ text }),
    setFocused,
    sendText: () => send(entry.text, entry.label),
    clear() {
      if (entry.label) setIgnored([...ignored, entry.text]);
      setEntry({ text: '' });
      pairing.scanAgain();
    },
    stopIgnoring() {
      setIgnored([]);
      setWantsLastLabel(true);
      setWaiting(undefined);
      pairing.scanAgain();
    },
  };
}

/** The barcodes of the device that last paired, or is still pairing, for another task. */
function labelJustPaired(taskId: string): string[] {
  const last = [...sentLabels].findLast(([id, { jobId }]) => {
    const job = currentJob(jobId);
    const attempt = job && taskIn(job, id)?.pairings.at(-1);
    return id !== taskId && attempt && attempt.state !== 'failed';
  });
  return last?.[1].label ?? [];
}
