import type { Task } from '@smart-home/domain/schemas/task';
import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { editTask } from '@/services/edits';
import { BlockSheet } from './BlockSheet';
import { useAdvance } from './runner';

type Props = Pick<Task, 'id' | 'jobId'> & { blocked: boolean };

/** Troubleshoot, and Mark blocked or Resume. */
export const TaskTools = memo(function TaskTools({ id, jobId, blocked }: Props): ReactElement {
  const advance = useAdvance();
  const [blocking, setBlocking] = useState(false);
  return (
    <Row>
      <Button
        grow
        variant="secondary"
        label="Troubleshoot"
        onPress={() => router.push(`/jobs/${jobId}/troubleshoot/${id}`)}
      />
      {blocked ? (
        <Button
          grow
          variant="secondary"
          label="Resume"
          onPress={() => editTask(jobId, id, { status: 'todo' })}
        />
      ) : (
        <Button grow variant="secondary" label="Mark blocked" onPress={() => setBlocking(true)} />
      )}
      {blocking && (
        <BlockSheet jobId={jobId} taskId={id} onClose={() => setBlocking(false)} onBlocked={advance} />
      )}
    </Row>
  );
});
