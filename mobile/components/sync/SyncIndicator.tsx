import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useGround } from '@/components/ui/Ground';
import { Touch } from '@/components/ui/Touch';
import { color, radius, size, space } from '@/constants/theme';
import { useOnline, useUnsentCount } from '@/hooks/useSync';
import { useLaterCode } from '@/later/load';
import { useDeviceStore, useSyncStore } from '@/stores/sync';

interface Props {
  count: number;
  /** Edits are waiting for longer than a request takes. */
  delayed: boolean;
  needsLook: boolean;
}

/** The header's button: synced, N waiting, or needs a look. */
export function SyncIndicator(): ReactElement {
  // Deferred, so that a tick is painted before the headers are.
  const count = useDeferredValue(useUnsentCount());
  const online = useOnline();
  const stalled = useSyncStore((state) => Object.keys(state.stalled).length > 0);
  const refused = useSyncStore(({ queue }) => queue.some(({ setAside }) => setAside));
  const unsaved = useDeviceStore(({ saveState }) => saveState === 'failed');
  return <SyncButton count={count} delayed={!online || stalled} needsLook={refused || unsaved} />;
}

const SyncButton = memo(function SyncButton({ count, delayed, needsLook }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const later = useLaterCode();
  const ground = useGround();
  const { Icon, label, ink, spelled } = needsLook
    ? { Icon: CloudAlert, label: 'Needs a look', ink: color.accent, spelled: true }
    : count > 0
      ? // An edit that is on its way gets no words, or the title would jump with every tick.
        { Icon: CloudUpload, label: `${count} waiting`, ink: ground.text, spelled: delayed }
      : { Icon: CloudCheck, label: 'Synced', ink: ground.text, spelled: false };

  return (
    <>
      <Touch aria-label={label} testID="sync-indicator" onPress={() => setOpen(true)} style={styles.target}>
        <View style={styles.face}>
          <Icon aria-hidden size={22} color={ink} />
          {spelled && (
            <AppText variant="badge" maxFontSizeMultiplier={1.3} style={{ color: ink }}>
              {label}
            </AppText>
          )}
        </View>
      </Touch>
      {open && later && <later.SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  target: { height: size.touch, padding: space.xs },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 9,
    borderRadius: radius.card,
    backgroundColor: color.glass,
  },
});
