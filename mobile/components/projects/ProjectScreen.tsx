import type { Job } from '@smart-home/domain/schemas/job';
import type { Project } from '@smart-home/domain/schemas/project';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { Frame, Pane } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/useSync';
import { useProjectJobs } from '@/queries/jobs';
import { useProject } from '@/queries/projects';
import { AddUnitsSheet } from './AddUnitsSheet';
import { ApplyTemplateSheet } from './ApplyTemplateSheet';
import { AssignSheet } from './AssignSheet';
import { type Outcome, OutcomeLine } from './OutcomeLine';
import { ProjectJobs } from './ProjectJobs';
import { ProjectSummary } from './ProjectSummary';
import { SelectionBar } from './SelectionBar';

const NONE: ReadonlySet<string> = new Set();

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
  const [ticked, setTicked] = useState(NONE);
  const [sheet, setSheet] = useState<'add' | 'apply' | 'assign'>();
  const [outcome, setOutcome] = useState<Outcome>();
  const selected = useMemo(() => jobs.filter(({ id }) => ticked.has(id)), [jobs, ticked]);
  const orphans = jobs.filter(({ needsReassigning }) => needsReassigning);

  const select = useCallback((some: Job[], on: boolean) => {
    setOutcome(undefined);
    setTicked((before) => {
      const after = new Set(before);
      for (const { id } of some) after[on ? 'add' : 'delete'](id);
      return after;
    });
  }, []);
  const close = (): void => setSheet(undefined);
  const finish = (result: Outcome): void => {
    // Jobs that were given tasks stay selected, as assigning them comes next.
    if (sheet === 'assign') setTicked(NONE);
    setOutcome(result);
    close();
  };

  const footer = (
    <>
      {outcome && <OutcomeLine {...outcome} />}
      {selected.length > 0 ? (
        <SelectionBar
          count={selected.length}
          onApply={() => setSheet('apply')}
          onAssign={() => setSheet('assign')}
          onClear={() => select(selected, false)}
        />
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
  const header = (
    <Column>
      <Card>
        <ProjectSummary project={project} />
      </Card>
      {orphans.length > 0 && (
        <Notice
          tone="pending"
          title={`${orphans.length} to reassign`}
          message="Their installer has left the team."
        >
          <Row>
            <Button
              variant="secondary"
              label="Select them"
              onPress={() => {
                setTicked(NONE);
                select(orphans, true);
              }}
            />
          </Row>
        </Notice>
      )}
    </Column>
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
      <ProjectJobs jobs={jobs} ticked={ticked} onSelect={select} header={header} action={edit} />
      {sheet === 'add' && (
        <AddUnitsSheet projectId={project.id} jobs={jobs} onDone={finish} onClose={close} />
      )}
      {sheet === 'apply' && <ApplyTemplateSheet jobs={selected} onDone={finish} onClose={close} />}
      {sheet === 'assign' && <AssignSheet jobs={selected} onDone={finish} onClose={close} />}
    </Pane>
  );
}
