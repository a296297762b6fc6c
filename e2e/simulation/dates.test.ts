import { todayIn } from '@smart-home/domain/rules/dates';
import { jobsInView } from '@smart-home/domain/rules/views';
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

  expect(today()).toBe('2031-07-22');
  expect(jobsInView(Object.values(phone.state.jobs), 'today', today())).toEqual([job]);
  const project = await sync.api('PATCH /projects/:id', {
    id: crew.project.id,
    body: { name: 'Rollout', deadline: today() },
  });
  expect(project).toMatchObject({ deadline: '2031-07-22', overdue: false });
  const { scheduledDate } = phone.state.jobs[job.id]!;
  const saved = await sync.api('PATCH /jobs/:id', { id: job.id, body: { scheduledDate } });
  expect(saved.scheduledDate).toBe('2031-07-22');

  field.server.clock.set('2031-07-23T00:00:01-07:00');
  expect(today()).toBe('2031-07-23');
});
