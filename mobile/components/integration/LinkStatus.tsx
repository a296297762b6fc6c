import { type ReactElement, useState } from 'react';
import { DemoMark } from '@/components/pairing/DemoMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice, Problem } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { useAction } from '@/hooks/useAction';
import { testConnection } from '@/queries/integration';
import { useOrganization } from '@/stores/session';

export function LinkStatus(): ReactElement {
  const { platformLinked, platformDemo } = useOrganization();
  const { run, busy, problem } = useAction();
  const [tested, setTested] = useState(false);
  const test = (): Promise<void> => run(testConnection).then(() => setTested(true));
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
      {platformLinked && <Button variant="secondary" label="Test connection" busy={busy} onPress={test} />}
      {tested && !busy && !problem && <Notice role="status" tone="done" message="The connection works" />}
      <Problem message={problem} />
    </Card>
  );
}
