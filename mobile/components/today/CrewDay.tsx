import { isWorkable } from '@smart-home/domain/rules/jobs';
import { byNeed } from '@smart-home/domain/rules/today';
import { compareText } from '@smart-home/domain/rules/unitLabels';
import { countOf } from '@smart-home/domain/rules/wording';
import type { Job } from '@smart-home/domain/schemas/job';
import { useIsFocused } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement, useState } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { AppText } from '@/components/ui/AppText';
import { FoldRow } from '@/components/ui/FoldRow';
import { Column, SectionTitle } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { useOnline, useToday } from '@/hooks/useSync';
import { useJobsOfDay } from '@/queries/crewDay';
import { useMember } from '@/stores/session';

/** For managers: everyone else's units of today, a folding row for each installer. */
export const CrewDay = memo(function CrewDay(): ReactElement {
  const { id } = useMember();
  const day = useJobsOfDay(useToday(), useIsFocused());
  const online = useOnline();
  const rows = (jobs: Job[]): ReactElement | ReactElement[] => {
    const groups = byInstaller(jobs.filter(({ assigneeId }) => assigneeId !== id));
    if (groups.length === 0) return <AppText ink="muted">Nobody else has a unit today.</AppText>;
    return groups.map((own) => <InstallerDay key={own[0]?.assigneeId ?? ''} jobs={own} />);
  };
  return (
    <Column role="region" aria-label="The crew today">
      <SectionTitle>The crew today</SectionTitle>
      {online || day.data ? (
        <Loaded from={day}>{rows}</Loaded>
      ) : (
        <AppText ink="muted">The crew’s units show when you are back online.</AppText>
      )}
    </Column>
  );
});

const nameOn = ([job]: Job[]): string => job?.assigneeName ?? 'Nobody yet';

function byInstaller(jobs: Job[]): Job[][] {
  return [...new Set(jobs.map(({ assigneeId }) => assigneeId))]
    .map((id) => jobs.filter(({ assigneeId }) => assigneeId === id))
    .sort((a, b) => compareText(nameOn(a), nameOn(b)));
}

function InstallerDay({ jobs }: { jobs: Job[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const done = jobs.filter((job) => job.status !== 'unassigned' && !isWorkable(job)).length;
  const stuck = jobs.filter(({ hold, tasksBlocked }) => hold || tasksBlocked > 0).length;
  const progress = `${done} of ${countOf(jobs.length, 'unit')} done${stuck > 0 ? `, ${stuck} held up` : ''}`;
  return (
    <>
      <FoldRow
        icon={UserRound}
        tone={stuck > 0 ? 'pending' : done === jobs.length ? 'done' : 'progress'}
        label={`${nameOn(jobs)}\n${progress}`}
        open={open}
        onToggle={() => setOpen(!open)}
      />
      {open && byNeed(jobs).map((job) => <JobCard key={job.id} job={job} />)}
    </>
  );
}
