import { ROLES } from '@smart-home/domain/rules/roles';
import type { Role } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { ROLE_NAME } from '@/constants/statuses';

const OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAME[value] }));
const DUTIES: Record<Role, string> = {
  installer: 'Sees and works only their own jobs.',
  manager: 'Plans, assigns and reviews every job.',
  admin: 'A manager who also runs the team and the platform link.',
};

export function RoleField({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactElement {
  return (
    <Field label="Role" hint={DUTIES[value]}>
      <Segments label="Role" options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
