import { todayIn } from '@smart-home/domain/rules/dates';
import { jobsInView } from '@smart-home/domain/rules/views';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCrew } from '../../server/src/testing/crew';
import { useField } from './setUp';

const field = useField();

test('a phone set to Tokyo keeps the dates of an organization in Los Angeles', async () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  onTestFinished(() => void vi.unstubAllEnvs());
  field.server.clock.set('2031-07-22T17:30:00-07:00');
  expect(new Date(field.server.clock.now()).getDate()).toBe(23);
  const crew = await createCrew(field.server, { timeZone: 'America/Los_Angeles' });
  const job = await crew.addJob({ assignee: crew.manager, scheduledDate: '2031-07-22' });
  const phone = await field.phoneOf(crew.manager);
  const { sync } = phone;
  const today = () => todayIn(sync.session.getState().organization!, sync.serverNow());
  const patch = <Reply>(path: string, body: object) => sync.request<Reply>({ method: 'PATCH', path, body });

  expect(today()).toBe('2031-07-22');
  expect(jobsInView(Object.values(phone.state.jobs), 'today', today())).toEqual([job]);
  const project = await patch(`/projects/${crew.project.id}`, { name: 'Rollout', deadline: today() });
  expect(project).toMatchObject({ deadline: '2031-07-22', overdue: false });
  const { scheduledDate } = phone.state.jobs[job.id]!;
  expect((await patch<JobDetail>(`/jobs/${job.id}`, { scheduledDate })).scheduledDate).toBe('2031-07-22');

  field.server.clock.set('2031-07-23T00:00:01-07:00');
  expect(today()).toBe('2031-07-23');
});
