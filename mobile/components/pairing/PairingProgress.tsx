import { PAIRING_TIMEOUT_MS } from '@smart-home/domain/rules/pairing';
import type { Pairing } from '@smart-home/domain/schemas/pairing';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ProgressLine } from '@/components/ui/ProgressLine';
import { tones } from '@/constants/theme';
import { useServerNow } from '@/hooks/useServerNow';
import { useOnline } from '@/hooks/useSync';
import { usePairingPoll } from '@/queries/pairings';
import { pairingHint } from './hints';

export function PairingProgress({ jobId, pairing }: { jobId: string; pairing: Pairing }): ReactElement {
  const { message, serial, deviceCategory, requestedAt } = pairing;
  const online = useOnline();
  const now = useServerNow(500);
  usePairingPoll(jobId, pairing);

  const elapsed = Math.min(Math.max(now - Date.parse(requestedAt), 0), PAIRING_TIMEOUT_MS);
  const trouble = online ? message : 'Pairing goes on without this phone. Reconnect to see the result.';
  return (
    <>
      <Card tone="pending">
        <Row gap="md">
          <ActivityIndicator aria-label="Pairing" size="large" color={tones.pending} />
          <Column gap="xs" grow>
            <AppText role="status" variant="header">
              Waiting for the device
            </AppText>
            <AppText variant="caption" ink="muted">
              {serial}
            </AppText>
          </Column>
        </Row>
        <ProgressLine done={elapsed} total={PAIRING_TIMEOUT_MS + 1} />
        <AppText role="timer" variant="caption" ink="muted">
          {minutes(elapsed)} of {minutes(PAIRING_TIMEOUT_MS)}
        </AppText>
      </Card>
      {trouble ? <Notice role="status" tone="pending" message={trouble} /> : null}
      <Notice tone="progress" title="While you wait" message={pairingHint(deviceCategory)} />
    </>
  );
}

function minutes(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
