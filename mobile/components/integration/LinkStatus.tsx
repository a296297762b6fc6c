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

const STATES = {
  none: {
    label: 'Not linked',
    tone: 'pending',
    words: 'Your crew cannot pair devices or move residents in until you link it.',
  },
  refused: {
    label: 'Key refused',
    tone: 'failed',
    words:
      'The saved key no longer works. Your crew cannot pair or move residents in until you enter a new one.',
  },
  demo: {
    label: 'Linked',
    tone: 'done',
    words: 'Pairings and move-ins are simulated. No real device or resident is affected.',
  },
  real: { label: 'Linked', tone: 'done', words: 'Your crew can pair devices and move residents in.' },
} as const;

export function LinkStatus(): ReactElement {
  const { platformLinked, platformDemo, platformKeyRefused } = useOrganization();
  const { run, busy, problem } = useAction();
  const [tested, setTested] = useState(false);
  const test = (): Promise<void> => run(testConnection).then(() => setTested(true));
  const linked = platformKeyRefused ? 'refused' : platformDemo ? 'demo' : 'real';
  const { words, ...look } = STATES[platformLinked ? linked : 'none'];
  return (
    <Card>
      <Row spread>
        <AppText variant="title">Smart home platform</AppText>
        <Tag {...look} />
      </Row>
      <DemoMark />
      <AppText ink="muted">{words}</AppText>
      {platformLinked && <Button variant="secondary" label="Test connection" busy={busy} onPress={test} />}
      {tested && !busy && !problem && <Notice role="status" tone="done" message="The connection works" />}
      <Problem message={problem} />
    </Card>
  );
}
