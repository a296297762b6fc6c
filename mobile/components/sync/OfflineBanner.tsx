import type { LucideIcon } from 'lucide-react-native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { space, tint, type Tone, tones } from '@/constants/theme';
import { useOnline } from '@/hooks/useSync';
import { memberSync } from '@/services/edits';
import { photoIdOf } from '@/services/sync/state';
import { useDeviceStore, useSyncStore } from '@/stores/sync';
import { KEEP_OPEN, STORAGE_FULL } from './wording';

/** Longer than a photo takes on a good link, or the banner would come and go with each one. */
const SLOW_MS = 4_000;

/** Under the header: the one thing about the connection or the storage that most needs saying. */
export const OfflineBanner = memo(function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  const unsaved = useDeviceStore(({ saveState }) => saveState === 'failed');
  const overdue = useSyncStore(({ queue, stalled }) =>
    queue.find(({ expectsUploads, setAside, jobId }) => expectsUploads && !setAside && jobId in stalled),
  );
  const isSlow = useIsSlow();

  if (unsaved) return <Strip icon={HardDrive} tone="failed" text={STORAGE_FULL} />;
  if (overdue) {
    const text = `${online ? '' : 'You’re offline. '}The photos for “${overdue.taskTitle}” have not uploaded yet. They are saved on this phone. ${KEEP_OPEN}.`;
    return (
      <Strip icon={CloudUpload} tone="pending" text={text}>
        <Button variant="secondary" label="Got it" onPress={() => memberSync().acknowledgeUploads()} />
      </Strip>
    );
  }
  if (online) return isSlow ? <Strip icon={CloudUpload} tone="pending" text={KEEP_OPEN} /> : null;
  return <Strip icon={WifiOff} tone="pending" text="You’re offline. Task work is saved on this phone." />;
});

/** Whether work has been waiting for an upload, or for another try, for a while. */
function useIsSlow(): boolean {
  const isWaiting = useSyncStore(({ queue, stalled }) =>
    queue.some((queued) => !queued.setAside && (photoIdOf(queued) || queued.jobId in stalled)),
  );
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);
  return isSlow;
}

interface StripProps {
  icon: LucideIcon;
  tone: Tone;
  text: string;
  children?: ReactNode;
}

function Strip({ icon: Icon, tone, text, children }: StripProps): ReactElement {
  return (
    <Row role="status" aria-live="polite" style={[styles.strip, { backgroundColor: tint(tones[tone]) }]}>
      <Icon aria-hidden size={18} color={tones[tone]} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  text: { flex: 1 },
});
