import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DemoMark } from '@/components/pairing/DemoMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { api } from '@/services/http';
import { useOrganization } from '@/stores/session';

export function LinkStatus(): ReactElement {
  const { platformLinked, platformDemo } = useOrganization();
  const test = useMutation({ mutationFn: () => api.post('/integration/test', {}) });
  const linkedTo = platformDemo
    ? 'Pairings and move-ins are simulated. No real device or resident is affected.'
    : 'Your crew can pair devices and move residents in.';
  return (
    <Card>
      <Row spread>
        <AppText variant="title">Smart home platform</AppText>
        {platformLinked ? <Tag label="Linked" tone="done" /> : <Tag label="Not linked" tone="pending" />}
      </Row>
      <DemoMark />
      <AppText ink="muted">
        {platformLinked ? linkedTo : 'Your crew cannot pair devices or move residents in until you link it.'}
      </AppText>
      {platformLinked && (
        <Button variant="secondary" label="Test connection" busy={test.isPending} onPress={test.mutate} />
      )}
      {test.isSuccess && <Notice role="status" tone="done" message="The connection works" />}
      <Problem message={test.error?.message} />
    </Card>
  );
}
