import type { ErrorBody } from '@smart-home/domain/api/errors';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { Task } from '@smart-home/domain/schemas/task';
import type { HttpReply } from '../../client/apiClient';
import { type Crew, createCrew, TASKS } from '../../testing/crew';
import type { TestServer } from '../../testing/server';

/** An organization linked to the stand-in, with the steps that pairing tests repeat. */
export interface PairingCrew extends Crew {
  /** The one task of a new job. */
  addTask(): Promise<Task>;
  scan(task: Task, serial: string, extra?: object, key?: string): Promise<HttpReply<Pairing | ErrorBody>>;
  /** Lets time pass with no phone asking, and gives the task as it then stands. */
  after(ms: number, task: Task): Promise<Task>;
}

export async function createPairingCrew(server: TestServer): Promise<PairingCrew> {
  const crew = await createCrew(server);
  await crew.link();
  const onlyTask = ({ tasks }: JobDetail): Task => tasks[0] as Task;
  return {
    ...crew,
    addTask: () => crew.addJob({ tasks: [TASKS.pairing] }).then(onlyTask),
    scan: (task, serial, extra, key) =>
      crew.installer.send('POST /pairings', {
        body: { taskId: task.id, serial, deviceCategory: 'lock', ...extra },
        idempotencyKey: key,
      }),
    async after(ms, task) {
      server.clock.advance(ms);
      await server.context.background.runAll();
      return crew.manager.call('GET /jobs/:id', { id: task.jobId }).then(onlyTask);
    },
  };
}
