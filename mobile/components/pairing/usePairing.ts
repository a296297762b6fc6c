import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { Task } from '@smart-home/domain/schemas/task';
import { useRef, useState } from 'react';
import { messageOf } from '@/services/format';
import { buzz } from '@/services/haptics';
import { api, RequestError } from '@/services/http';
import { refreshJob } from '@/services/edits';
import { type Scan, sentScans } from '@/stores/memoryOnly';

/** The server may make three slow calls to the platform before it replies. */
const REQUEST_TIMEOUT_MS = 30_000;

/** The server will take this scan once the installer says yes. */
export interface Question {
  about: 'confirmed' | 'moved';
  message: string;
  scan: Scan;
}

export interface PairingControls {
  busy: boolean;
  problem: string | undefined;
  question: Question | undefined;
  /** The installer has put the last result aside, to scan again. */
  rescanning: boolean;
  /** A label that the camera read came to nothing, and is ignored until `scanAgain`. */
  skipsLabels: boolean;
  /** Does nothing while a request or a question is open. */
  send: (scan: Scan) => void;
  /** `send` for the camera, which reports a label many times a second. Each label is sent once. */
  onRead: (code: string) => void;
  answer: (yes: boolean) => void;
  retry: () => void;
  scanAgain: () => void;
}

export function usePairing(task: Task): PairingControls {
  const latest = task.pairings.at(-1);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [question, setQuestion] = useState<Question>();
  const [putAside, setPutAside] = useState<Pairing['id']>();
  const [hasRead, setHasRead] = useState(false);
  // Refs, because the next read can arrive before the next render.
  const engaged = useRef(false);
  const seen = useRef(new Set<string>());

  async function request(work: () => Promise<Question | void>): Promise<void> {
    if (engaged.current) return;
    engaged.current = true;
    setBusy(true);
    setProblem(undefined);
    const asked = await work().catch((error: unknown) => {
      buzz('error');
      setProblem(messageOf(error));
    });
    engaged.current = Boolean(asked);
    setQuestion(asked ?? undefined);
    setBusy(false);
  }

  const send = (scan: Scan): void =>
    void request(async () => {
      const body = { ...scan, taskId: task.id, deviceCategory: task.config.deviceCategory };
      try {
        await api.post('/pairings', body, { timeoutMs: REQUEST_TIMEOUT_MS });
        sentScans.set(task.id, scan);
      } catch (error) {
        const about = questionIn(error);
        if (about) return { about, message: messageOf(error), scan };
        if (error instanceof RequestError && error.status === 0) sentScans.set(task.id, scan);
        // With no reply the pairing may have started, and a 409 means that the task has moved on.
        void refreshJob(task.jobId);
        throw error;
      }
      await refreshJob(task.jobId);
      setPutAside(undefined);
    });

  function onRead(code: string): void {
    if (engaged.current || seen.current.has(code)) return;
    seen.current.add(code);
    setHasRead(true);
    buzz('tap');
    send({ serial: code });
  }

  function answer(yes: boolean): void {
    engaged.current = false;
    setQuestion(undefined);
    if (question && yes) send({ ...question.scan, [question.about]: true });
    else setProblem(question?.message);
  }

  function scanAgain(): void {
    seen.current.clear();
    setHasRead(false);
    setProblem(undefined);
    setPutAside(latest?.id);
  }

  function retry(): void {
    const scan = sentScans.get(task.id);
    // A failed attempt has a device id only when the platform found another task's device, which may be moved.
    if (scan && latest?.platformDeviceId)
      return setQuestion({ about: 'moved', message: latest.message ?? '', scan });
    if (scan) return send(scan);
    // The code went when the app closed. Reading the attempt adopts a device that has joined since.
    void request(async () => {
      const { state } = await api.get<Pairing>(`/pairings/${latest?.id}`);
      await refreshJob(task.jobId);
      if (state === 'paired') return;
      scanAgain();
      setProblem('Scan or type the label again. This phone does not keep codes.');
    });
  }

  const rescanning = latest !== undefined && putAside === latest.id;
  const skipsLabels = hasRead && problem !== undefined;
  return { busy, problem, question, rescanning, skipsLabels, send, onRead, answer, retry, scanAgain };
}

function questionIn(error: unknown): Question['about'] | undefined {
  if (!(error instanceof RequestError)) return undefined;
  if (error.code === 'needs_confirmation') return 'confirmed';
  return error.code === 'already_paired' && error.fields?.moved ? 'moved' : undefined;
}
