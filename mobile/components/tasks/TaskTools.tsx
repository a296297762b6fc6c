import { canWork } from '@smart-home/domain/rules/jobs';
import { hasRole } from '@smart-home/domain/rules/roles';
import { sendBackRefusal } from '@smart-home/domain/rules/sendBack';
import type { Role } from '@smart-home/domain/schemas/account';
import type { Task } from '@smart-home/domain/schemas/task';
import { memo, type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { editTask } from '@/services/edits';
import { openTroubleshoot } from '@/services/navigation';
import { useMember } from '@/stores/session';
import { shieldTap } from '@/stores/tapShield';
import { ReasonSheet } from './ReasonSheet';
import { blockForm, redoForm } from './reasons';
import { type TaskProps, useAdvance } from './runner';

const LABELS = { block: 'Mark blocked', resume: 'Resume', redo: 'Ask to redo' };
type Tool = keyof typeof LABELS;

/** What this member can do about a task that has gone wrong. A manager sends a done one back instead of asking. */
export function toolFor({ job, task }: TaskProps, role: Role): Tool | undefined {
  if (task.status === 'done') {
    return sendBackRefusal(job, task) || task.redoRequest || hasRole(role, 'manager') ? undefined : 'redo';
  }
  if (!canWork(job, task)) return undefined;
  if (task.status === 'blocked') return 'resume';
  // The platform may yet take a waiting move-in, so it is withdrawn instead.
  return job.moveIn?.state === 'pending' ? undefined : 'block';
}

/** Troubleshoot, beside Mark blocked, Resume or Ask to redo. */
export function TaskTools({ job, task }: TaskProps): ReactElement | null {
  const tool = toolFor({ job, task }, useMember().role);
  if (!canWork(job, task) && sendBackRefusal(job, task)) return null;
  return <Tools id={task.id} jobId={job.id} title={task.title} type={task.type} tool={tool} />;
}

type Props = Pick<Task, 'id' | 'jobId' | 'title' | 'type'> & { tool: Tool | undefined };

const Tools = memo(function Tools({ tool, ...task }: Props): ReactElement {
  const advance = useAdvance();
  const [asking, setAsking] = useState<Tool>();
  const close = (): void => setAsking(undefined);
  const press = (): void => {
    shieldTap();
    if (tool === 'resume') editTask(task.jobId, task.id, { status: 'todo' });
    else setAsking(tool);
  };
  return (
    <Row>
      <Button grow variant="secondary" label="Troubleshoot" onPress={() => openTroubleshoot(task)} />
      {tool && <Button grow variant="secondary" label={LABELS[tool]} onPress={press} />}
      {asking === 'block' && <ReasonSheet form={blockForm(task)} onClose={close} onSaved={advance} />}
      {asking === 'redo' && <ReasonSheet form={redoForm(task)} onClose={close} />}
    </Row>
  );
});
