import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { MemberClient } from '../../server/src/client/apiClient';
import { createCrew, type Crew, type JobOptions, testJpeg } from '../../server/src/testing/crew';
import { startTestServer, type TestServer } from '../../server/src/testing/server';
import { type Network, type Packet, Phone } from './phone';

/** One server for the file, and a new organization for each test. */
export function useField() {
  const field = {
    server: undefined as unknown as TestServer,
    crew: undefined as unknown as Crew,

    async phoneOf(member: MemberClient = field.crew.installer) {
      const phone = new Phone(field.server, await testJpeg());
      await phone.signIn(member);
      await phone.runSync();
      return phone;
    },

    /** A job of today, on the installer's phone. */
    async working(...tasks: NonNullable<JobOptions['tasks']>) {
      const job = await field.crew.addJob({ tasks });
      return { job, taskId: job.tasks[0]!.id, phone: await field.phoneOf() };
    },

    /** Jobs with these tasks, assigned to the installer for a date. */
    async assignMany(count: number, tasks: NonNullable<JobOptions['tasks']>, scheduledDate: string) {
      const { manager, installer, project } = field.crew;
      const unitLabels = Array.from({ length: count }, (_, index) => `${scheduledDate}-${index}`);
      const { items } = await manager.call('POST /projects/:id/jobs', {
        id: project.id,
        body: { unitLabels },
      });
      const jobIds = items.map(({ id }) => id);
      const { id } = await manager.call('POST /templates', { body: { name: scheduledDate, tasks } });
      await manager.call('POST /templates/:id/apply', { id, body: { jobIds } });
      await manager.call('POST /jobs/assign', { body: { jobIds, assigneeId: installer.id, scheduledDate } });
      return jobIds;
    },

    onServer: ({ id }: { id: string }) => field.crew.manager.call('GET /jobs/:id', { id }),
  };
  beforeAll(async () => void (field.server = await startTestServer()));
  beforeEach(async () => void (field.crew = await createCrew(field.server)));
  afterAll(() => field.server.stop());
  return field;
}

/** Gives the phone this network, and returns the list to which its packets are added. */
export function record(phone: Phone, network: Network = phone.direct): Packet[] {
  const packets: Packet[] = [];
  phone.network = (packet) => {
    packets.push(packet);
    return network(packet);
  };
  return packets;
}

export const kinds = (phone: Phone) =>
  phone.state.queue.map(({ edit, setAside }) => (setAside ? `${edit.kind}: ${setAside.code}` : edit.kind));
