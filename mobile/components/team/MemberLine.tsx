import type { Member } from '@smart-home/domain/schemas/account';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Initials } from '@/components/ui/Initials';
import { Column, Row } from '@/components/ui/Layout';

interface Props {
  member: Member;
  tags?: ReactNode;
}

export function MemberLine({ member, tags }: Props): ReactElement {
  return (
    <Row gap="md">
      <Initials name={member.displayName} />
      <Column gap="xs" grow>
        <Row wrap>
          <AppText variant="title">{member.displayName}</AppText>
          {tags}
        </Row>
        <AppText variant="caption" ink="muted" selectable>
          {member.email}
        </AppText>
      </Column>
    </Row>
  );
}
