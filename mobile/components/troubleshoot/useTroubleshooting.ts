import { guidesFor } from '@smart-home/domain/rules/troubleshoot';
import type { Task } from '@smart-home/domain/schemas/task';
import type { Guide, TroubleshootLog } from '@smart-home/domain/schemas/troubleshoot';
import { useState } from 'react';
import { draftPlace } from '@/components/tasks/reasons';
import { useGuides } from '@/hooks/useSync';
import { logTroubleshooting } from '@/services/edits';
import { changeDraft, clearDraft, useDraft } from '@/stores/drafts';

/** Stands in when the organization has deleted every guide, so that an outcome can still be recorded. */
const NO_GUIDE: Guide = { id: 'none', deviceCategory: null, title: 'No guides yet', steps: [] };

interface Troubleshooting {
  guides: Guide[];
  guide: Guide;
  openGuide: (id: string) => void;
  /** Across all guides, in the order of ticking. */
  tried: string[];
  toggle: (step: string) => void;
  note: string;
  setNote: (note: string) => void;
  record: (outcome: TroubleshootLog['outcome']) => void;
}

/** Ticks and the note are a draft on the phone until an outcome is recorded. */
export function useTroubleshooting(task: Task): Troubleshooting {
  const guides = guidesFor(task, useGuides());
  const [guideId, openGuide] = useState<string>();
  const place = draftPlace('troubleshoot', 'Troubleshoot', task);
  const { chosen: tried, text: note } = useDraft(place);
  const used = guides.filter(({ steps }) => steps.some((step) => tried.includes(step)));
  const guide = guides.find(({ id }) => id === guideId) ?? used[0] ?? guides[0] ?? NO_GUIDE;
  const setNote = (text: string): void => changeDraft(place, { text });

  const toggle = (step: string): void => {
    // Taking the last tick off a guide must not turn to another.
    openGuide(guide.id);
    changeDraft(place, {
      chosen: tried.includes(step) ? tried.filter((other) => other !== step) : [...tried, step],
    });
  };

  /** A log names one guide, so each guide that was used gets its own, and the last one the note. */
  const record: Troubleshooting['record'] = (outcome) => {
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
    openGuide(guide.id);
    clearDraft(place);
  };

  return { guides, guide, openGuide, tried, toggle, note, setNote, record };
}
