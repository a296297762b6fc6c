import { hasStarted, startJob } from '../rules/jobs';
import { omit } from '../rules/omit';
import { type EditKind, type InputOf, schema, withRound } from './kind';

const input = schema(({ z, round }) => z.object({ reviewRound: round }));
type StartEdit = { kind: 'start' } & InputOf<typeof input>;

export const start: EditKind<StartEdit, typeof input> = {
  input,
  stamp: withRound,
  apply: startJob,
  send: (edit, { call, jobId }) => call('POST /jobs/:id/start', { id: jobId, body: omit(edit, 'kind') }),
  isAlreadySo: hasStarted,
  describe: () => ({ words: ['Started'] }),
};
