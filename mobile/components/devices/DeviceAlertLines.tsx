import type { Job } from '@smart-home/domain/schemas/job';
import type { DeviceAlert } from '@smart-home/domain/schemas/pairing';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import type { StatusLook } from '@/constants/statuses';
import { RemoveDevice } from './RemoveDevice';

const LOOK: Record<DeviceAlert['state'], StatusLook> = {
  stray: { label: 'To be removed', tone: 'pending' },
  removing: { label: 'Removing…', tone: 'progress' },
  taken: { label: 'Taken away', tone: 'failed' },
};

/** A device on which the unit and its tasks disagree: why, and what can be done about it. */
export function DeviceAlertLines({ job, alert }: { job: Job; alert: DeviceAlert }): ReactElement {
  const { id, deviceName, platformDeviceId, state, reason, message } = alert;
  return (
    <Column gap="sm">
      <Row spread>
        <Column gap="xs" grow>
          <AppText variant="strong">{deviceName}</AppText>
          <AppText variant="caption" ink="muted" selectable>
            {platformDeviceId}
          </AppText>
        </Column>
        <Tag {...LOOK[state]} />
      </Row>
      <AppText>{reason}</AppText>
      {message ? (
        <AppText role="status" tone={state === 'removing' ? 'pending' : 'failed'}>
          {message}
        </AppText>
      ) : null}
      <RemoveDevice job={job} id={id} name={`${deviceName}, ${platformDeviceId}`} state={state} />
    </Column>
  );
}
