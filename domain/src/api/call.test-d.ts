import { expectTypeOf, test } from 'vitest';
import type { JobDetail } from '../schemas/job';
import type { Project } from '../schemas/project';
import type { Call } from './call';
import type { ErrorCode } from './errors';

declare const call: Call;
const id = 'an id';

test('a wrong path does not compile', () => {
  void call('GET /jobs/:id', { id });
  // @ts-expect-error There is no such path.
  void call('GET /job/:id', { id });
  // @ts-expect-error The path has no such method.
  void call('PUT /jobs/:id', { id });
  // @ts-expect-error The path needs an id.
  void call('GET /jobs/:id');
  // @ts-expect-error There is no such view.
  void call('GET /jobs', { query: { view: 'someday' } });
});

test('a wrong body does not compile', () => {
  void call('POST /jobs/:id/submit', { id, body: { reviewRound: 0 } });
  // @ts-expect-error The body is missing.
  void call('POST /jobs/:id/submit', { id });
  // @ts-expect-error A round is a number.
  void call('POST /jobs/:id/submit', { id, body: { reviewRound: '0' } });
  // @ts-expect-error The field is misspelt.
  void call('PATCH /jobs/:id', { id, body: { note: '' } });
  // @ts-expect-error The route takes no body.
  void call('DELETE /jobs/:id', { id, body: {} });
});

test('a wrong reply does not compile', async () => {
  expectTypeOf(await call('GET /jobs/:id', { id })).toEqualTypeOf<JobDetail>();
  // @ts-expect-error A job is not a project.
  const project: Project = await call('GET /jobs/:id', { id });
  void project;
});

test('an unknown error code does not compile', () => {
  expectTypeOf<'stale_round'>().toExtend<ErrorCode>();
  expectTypeOf<'stale'>().not.toExtend<ErrorCode>();
});
