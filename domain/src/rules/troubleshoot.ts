import type { TypeAndConfig } from '../schemas/taskDefinition';
import type { Guide } from '../schemas/troubleshoot';
import { LIMITS } from './limits';

/** The guides for a task: its device's first, then the general ones, then those for other devices. */
export function guidesFor(task: TypeAndConfig, guides: Guide[]): Guide[] {
  const rank = ({ deviceCategory }: Guide): number => {
    if (deviceCategory === null) return 1;
    return task.type === 'pairing' && deviceCategory === task.config.deviceCategory ? 0 : 2;
  };
  return [...guides].sort((a, b) => rank(a) - rank(b));
}

/** A first draft of the reason for blocking a task, from the steps that did not help. */
export function blockerNote(stepsTried: string[], note: string): string {
  const lines = [note.trim() || 'Troubleshooting did not fix it.'];
  if (stepsTried.length > 0) lines.push('Tried:', ...stepsTried.map((step) => `• ${firstSentence(step)}`));
  const text = lines.join('\n');
  return text.length > LIMITS.comment ? `${text.slice(0, LIMITS.comment - 1)}…` : text;
}

function firstSentence(step: string): string {
  return step.replace(/\. \p{Lu}.*|\.$/u, '');
}
