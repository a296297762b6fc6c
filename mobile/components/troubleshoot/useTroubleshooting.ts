import { guidesFor } from '@smart-home/domain/rules/troubleshoot';
import type { Task } from '@smart-home/domain/schemas/task';
import type { Guide, TroubleshootLog } from '@smart-home/domain/schemas/troubleshoot';
import { useState } from 'react';
import { useGuides } from '@/hooks/useSync';
import { logTroubleshooting } from '@/services/edits';

/** Stands in when the organization has deleted every guide, so that an outcome can still be recorded. */
const NO_GUIDE: Guide = { id: 'none', deviceCategory: null, title: 'No guides yet', steps: [] };

interface Troubleshooting {
  guides: Guide[];
  guide: Guide;
  openGuide: (id: string) => void;
  /** Across all guides, in the order of ticking. */
  tried: string[];
  toggle: (step: string) => void;
  record: (outcome: TroubleshootLog['outcome'], note: string) => void;
}

export function useTroubleshooting(task: Task): Troubleshooting {
  const guides = guidesFor(task, useGuides());
  const [guideId, openGuide] = useState<string>();
  const [tried, setTried] = useState<string[]>([]);
  const guide = guides.find(({ id }) => id === guideId) ?? guides[0] ?? NO_GUIDE;

  const toggle = (step: string): void =>
    setTried((steps) => (steps.includes(step) ? steps.filter((other) => other !== step) : [...steps, step]));

  /** A log names one guide, so each guide that was used gets its own, and the last one the note. */
  const record: Troubleshooting['record'] = (outcome, note) => {
    const used = guides.filter(({ steps }) => steps.some((step) => tried.includes(step)));
    const logged = used.length > 0 ? used : [guide];
    for (const each of logged) {
      logTroubleshooting(task.jobId, {
        taskId: task.id,
        guideId: each.id,
        stepsTried: each.steps.filter((step) => tried.includes(step)),
        outcome,
        note: each === logged.at(-1) ? note.trim() : '',
      });
    }
  };

  return { guides, guide, openGuide, tried, toggle, record };
}
