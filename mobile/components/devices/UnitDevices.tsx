import { pairedDevice } from '@smart-home/domain/rules/tasks';
import type { JobDetail } from '@smart-home/domain/schemas/job';
import type { ReactElement } from 'react';
import { DemoMark } from '@/components/pairing/DemoMark';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, SectionTitle } from '@/components/ui/Layout';
import { DeviceAlertLines } from './DeviceAlertLines';
import { RemoveDevice } from './RemoveDevice';

/** What the unit has on the platform, with what needs someone first. */
export function UnitDevices({ job }: { job: JobDetail }): ReactElement | null {
  const served = job.tasks.flatMap((task) => {
    const device = pairedDevice(task);
    return device ? { task, device } : [];
  });
  if (served.length + job.deviceAlerts.length === 0) return null;
  return (
    <Column role="region" aria-label="Devices" gap="sm">
      <SectionTitle>Devices</SectionTitle>
      {job.deviceAlerts.map((alert) => (
        <Card key={alert.id}>
          <DeviceAlertLines job={job} alert={alert} />
        </Card>
      ))}
      {served.map(({ task, device: { id, deviceName, platformDeviceId, serial } }) => (
        <Card key={id}>
          <Column gap="xs">
            <AppText variant="strong">{deviceName}</AppText>
            <AppText variant="caption" ink="muted" selectable>
              {`${platformDeviceId} · ${serial}\nFor “${task.title}”`}
            </AppText>
          </Column>
          {task.status !== 'done' && (
            <RemoveDevice job={job} id={id} name={`${deviceName}, ${platformDeviceId}`} state="serving" />
          )}
        </Card>
      ))}
      <DemoMark />
    </Column>
  );
}
