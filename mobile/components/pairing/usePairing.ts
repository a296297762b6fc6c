import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { TaskOf } from '@smart-home/domain/schemas/task';
import { useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { recheckPairing, startPairing } from '@/queries/pairings';
import { buzz } from '@/services/haptics';
import { RequestError } from '@/services/sync/requestError';
import { type Scan, sentScans } from '@/stores/memoryOnly';

/** The server will take this scan once the installer says yes. */
export interface Question {
  about: 'confirmed' | 'moved';
  message: string;
  scan: Scan;
  /** The installer may instead say that these digits are a serial, which is then stored. */
  maySerial?: boolean;
}

export interface PairingControls {
  busy: boolean;
  problem: string | undefined;
  question: Question | undefined;
  /** The installer chose to scan again, so the last result is hidden. */
  rescanning: boolean;
  /** Does nothing while a request or a question is open. */
  send: (scan: Scan) => void;
  /** With nothing, the answer is no. */
  answer: (yes?: Question['about'] | 'isSerial') => void;
  retry: () => void;
  scanAgain: () => void;
}

export function usePairing(task: TaskOf<'pairing'>): PairingControls {
  const latest = task.pairings.at(-1);
  const { run, busy, problem, setProblem } = useAction({ allowOverlap: true });
  const [question, setQuestion] = useState<Question>();
  const [putAside, setPutAside] = useState<Pairing['id']>();
  // A ref, because a second tap can come before the next render. It also covers an open question.
  const engaged = useRef(false);

  function request(call: () => Promise<Question | void>): void {
    if (engaged.current) return;
    engaged.current = true;
    void run(async () => {
      const asked = await call().catch((error: unknown) => {
        engaged.current = false;
        buzz('error');
        throw error;
      });
      engaged.current = Boolean(asked);
      setQuestion(asked ?? undefined);
    });
  }

  const send = (scan: Scan): void =>
    request(async () => {
      try {
        await startPairing(task, scan);
      } catch (error) {
        const asked = questionIn(error, scan);
        if (asked) return asked;
        throw error;
      }
      setPutAside(undefined);
    });

  const answer: PairingControls['answer'] = (yes) => {
    engaged.current = false;
    setQuestion(undefined);
    if (question && yes) send({ ...question.scan, [yes]: true });
    else setProblem(question?.message);
  };

  function scanAgain(): void {
    setProblem(undefined);
    setPutAside(latest?.id);
  }

  function retry(): void {
    const scan = sentScans.get(task.id);
    // A failed attempt has a device id only when the platform found another task's device, which may be moved.
    if (scan && latest?.platformDeviceId)
      return setQuestion({ about: 'moved', message: latest.message ?? '', scan });
    if (scan) return send(scan);
    if (!latest) return;
    // Codes are not kept across a restart, but the device may have joined since.
    request(async () => {
      const { state } = await recheckPairing(task.jobId, latest.id);
      if (state === 'paired') return;
      scanAgain();
      setProblem('Scan or type the label again. This phone does not keep codes.');
    });
  }

  const rescanning = latest !== undefined && putAside === latest.id;
  return { busy, problem, question, rescanning, send, answer, retry, scanAgain };
}

function questionIn(error: unknown, scan: Scan): Question | undefined {
  if (!(error instanceof RequestError)) return undefined;
  const { code, message, fields } = error;
  if (code === 'needs_confirmation')
    return { about: 'confirmed', message, scan, maySerial: Boolean(fields?.isSerial) };
  return code === 'already_paired' && fields?.moved ? { about: 'moved', message, scan } : undefined;
}
