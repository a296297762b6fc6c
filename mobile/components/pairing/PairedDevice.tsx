import type { Pairing } from '@smart-home/domain/schemas/pairing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cpu from 'lucide-react-native/icons/cpu';
import Hash from 'lucide-react-native/icons/hash';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Facts } from '@/components/ui/Facts';
import { DemoMark } from './DemoMark';

export function DeviceFacts({ device }: { device: Pairing }): ReactElement {
  return (
    <Facts
      facts={[
        { icon: Cpu, label: 'Device', value: device.deviceName },
        { icon: Hash, label: 'Device id', value: device.platformDeviceId },
        { icon: ScanBarcode, label: 'Serial', value: device.serial },
      ]}
    />
  );
}

export function PairedDevice({ device }: { device: Pairing }): ReactElement {
  return (
    <>
      <View role="status">
        <EmptyState icon={CircleCheck} tone="done" title="Paired">
          <DemoMark />
        </EmptyState>
      </View>
      <DeviceFacts device={device} />
    </>
  );
}
