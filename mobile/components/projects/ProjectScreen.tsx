import { matchesSearch, readSearch } from '@smart-home/domain/rules/search';
import type { Job } from '@smart-home/domain/schemas/job';
import type { Project } from '@smart-home/domain/schemas/project';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobSearchField } from '@/components/editing/JobSearchField';
import { Button } from '@/components/ui/Button';
import { Loaded } from '@/components/ui/Loaded';
import { Frame, Pane } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useOnline, useToday } from '@/hooks/useSync';
import { useProjectJobs } from '@/queries/jobs';
import { useProject } from '@/queries/projects';
import { AddUnitsSheet } from './AddUnitsSheet';
import { RestoreButton } from './ArchiveButton';
import { type Outcome, OutcomeLine } from './OutcomeLine';
import { ProjectHeader } from './ProjectHeader';
import { ProjectJobs } from './ProjectJobs';
import { SelectionBar } from './SelectionBar';
import { SelectionSheet, type SelectionStep } from './SelectionSheet';

const NONE: ReadonlySet<string> = new Set();

/** After these, the jobs stay selected for what comes next: another template, or an installer. */
const MIDWAY: (SelectionStep | 'add' | undefined)[] = ['add', 'apply', 'clear'];

export function ProjectScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  const jobs = useProjectJobs(projectId);
  return (
    <Frame title="Project" back="/projects">
      <Loaded from={project}>
        {(loaded) => <Loaded from={jobs}>{(all) => <ProjectPane project={loaded} jobs={all} />}</Loaded>}
      </Loaded>
    </Frame>
  );
}

function ProjectPane({ project, jobs }: { project: Project; jobs: Job[] }): ReactElement {
  const online = useOnline();
  const today = useToday();
  const [ticked, setTicked] = useState(NONE);
  const [sheet, setSheet] = useState<SelectionStep | 'add'>();
  const [outcome, setOutcome] = useState<Outcome>();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const shown = useMemo(() => {
    const wanted = readSearch(search, today);
    return search ? jobs.filter((job) => matchesSearch(job, wanted)) : jobs;
  }, [jobs, search, today]);
  const selected = useMemo(() => jobs.filter(({ id }) => ticked.has(id)), [jobs, ticked]);
  const hidden = selected.length - shown.filter(({ id }) => ticked.has(id)).length;

  const select = useCallback((some: Job[], on: boolean) => {
    setOutcome(undefined);
    setTicked((before) => {
      const after = new Set(before);
      for (const { id } of some) after[on ? 'add' : 'delete'](id);
      return after;
    });
  }, []);
  const selectOnly = (some: Job[]): void => {
    setTicked(NONE);
    select(some, true);
  };
  const close = (): void => setSheet(undefined);
  const finish = (result: Outcome): void => {
    if (!MIDWAY.includes(sheet)) setTicked(NONE);
    // New units may not match.
    if (sheet === 'add') setTyped('');
    setOutcome(result);
    close();
  };

  const footer = (
    <>
      {outcome && <OutcomeLine {...outcome} />}
      {selected.length > 0 ? (
        <SelectionBar jobs={selected} hidden={hidden} onStep={setSheet} onClear={() => selectOnly([])} />
      ) : project.status === 'archived' ? (
        <RestoreButton project={project} />
      ) : (
        <Button
          icon={Plus}
          label="Add units"
          disabledBecause={online ? undefined : 'Planning needs a connection'}
          onPress={() => setSheet('add')}
        />
      )}
    </>
  );
  const edit = (
    <Button
      variant="link"
      icon={Pencil}
      label="Edit project"
      onPress={() => router.navigate(`/projects/${project.id}/edit`)}
    />
  );

  return (
    <Pane scroll={false} footer={footer}>
      {(jobs.length > 0 || typed !== '') && (
        <View style={styles.search}>
          <JobSearchField value={typed} onChange={setTyped} />
        </View>
      )}
      <ProjectJobs
        // A new search starts at the top.
        key={search}
        jobs={shown}
        searching={search !== ''}
        ticked={ticked}
        isAllTicked={hidden === 0 && selected.length === shown.length}
        onSelect={select}
        onSelectOnly={selectOnly}
        // While searching, the matches get the room above the keyboard.
        header={search ? null : <ProjectHeader project={project} jobs={jobs} onSelect={selectOnly} />}
        action={search ? null : edit}
      />
      {sheet === 'add' ? (
        <AddUnitsSheet project={project} jobs={jobs} onDone={finish} onClose={close} />
      ) : (
        sheet && (
          <SelectionSheet step={sheet} jobs={selected} onStep={setSheet} onDone={finish} onClose={close} />
        )
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
});
