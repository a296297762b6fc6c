import { hasStarted, startJob } from '../rules/jobs';
import { type EditKind, type Fields, type InputOf, withRound } from './kind';

const input = ({ z, round }: Fields) => z.object({ reviewRound: round });
type StartEdit = { kind: 'start' } & InputOf<typeof input>;

export const start: EditKind<StartEdit, typeof input> = {
  input,
  stamp: withRound,
  apply: startJob,
  send: ({ kind, ...body }, { call, jobId }) => call('POST /jobs/:id/start', { id: jobId, body }),
  isAlreadySo: hasStarted,
  describe: () => ({ words: ['Started'] }),
};
