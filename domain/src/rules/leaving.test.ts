import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deletionOutcome } from './leaving';
import { ROLES } from './roles';

test('in whatever order members ask to go, those who stay have an admin', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...ROLES), { maxLength: 5 }), fc.array(fc.nat()), (roles, turns) => {
      let team = ['admin', ...roles].map((role, index) => ({ id: String(index), role }));
      for (const turn of turns) {
        const member = team[turn % team.length];
        const outcome = deletionOutcome(member, team);
        expect(outcome === 'organization').toBe(team.length === 1);
        if (member.role !== 'admin') expect(outcome).toBe('account');
        if (outcome === 'account') team = team.filter((other) => other !== member);
        expect(team.map(({ role }) => role)).toContain('admin');
      }
    }),
    { seed: 7 },
  );
});
