import type { Role } from '@smart-home/domain/schemas/account';
import type { ReactElement } from 'react';
import { Tag } from '@/components/ui/Tag';
import { ROLE_NAME } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';

const TONES: Record<Role, Tone> = { installer: 'progress', manager: 'submitted', admin: 'approved' };

export function RoleTag({ of }: { of: Role }): ReactElement {
  return <Tag label={ROLE_NAME[of]} tone={TONES[of]} />;
}
