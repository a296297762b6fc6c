import { countOf } from '@smart-home/domain/rules/wording';
import type { Project } from '@smart-home/domain/schemas/project';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice, Problem } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { updateProject } from '@/queries/projects';
import { showToast } from '@/stores/toast';

export function RestoreButton({ project }: { project: Project }): ReactElement {
  const { run, busy, problem } = useAction();
  const restore = (): Promise<void> =>
    updateProject(project.id, { archived: false }).then(() => showToast('Project restored'));
  return (
    <>
      <Problem message={problem} />
      <Button
        guarded
        variant="secondary"
        icon={ArchiveRestore}
        label="Restore project"
        busy={busy}
        onPress={() => run(restore)}
      />
    </>
  );
}

export function ArchiveButton({
  project,
  onArchived,
}: {
  project: Project;
  onArchived: () => void;
}): ReactElement {
  const [asking, setAsking] = useState(false);
  const { run, busy, problem } = useAction();
  if (project.status === 'archived') return <RestoreButton project={project} />;

  const assigned = project.jobsTotal - project.jobsCompleted - project.jobsNeedingInstaller;
  const archive = async (): Promise<void> => {
    await updateProject(project.id, { archived: true });
    setAsking(false);
    showToast('Project archived');
    onArchived();
  };
  return (
    <>
      <Button variant="link" icon={Archive} label="Archive project" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={`Archive “${project.name}”?`}
          message="It moves under Archived on Projects, and is never overdue. Its jobs are kept, and it can be restored."
          confirmLabel="Archive"
          busy={busy}
          problem={problem}
          onConfirm={() => run(archive)}
          onClose={() => setAsking(false)}
        >
          {assigned > 0 && (
            <Notice
              tone="pending"
              message={`Installers still have ${countOf(assigned, 'unfinished job')} of it, and keep them until you unassign them.`}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
