import { unitName } from '@smart-home/domain/rules/wording';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Notice';
import { Tag } from '@/components/ui/Tag';
import { color, radius, space } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/usePhotoSource';
import { useOnline } from '@/hooks/useSync';
import type { QueuedEdit } from '@/services/sync/state';
import { messageOf } from '@/services/format';
import { memberSync } from '@/services/edits';
import { useSyncStore } from '@/stores/sync';
import { distinct, type WorkLine, workLines } from './wording';

interface Props {
  job: Pick<QueuedEdit, 'jobId' | 'unitLabel'>;
  queue: QueuedEdit[];
}

export function WaitingCard({ job, queue }: Props): ReactElement {
  const online = useOnline();
  const stalled = useSyncStore((state) => state.stalled[job.jobId]);
  const why = !online
    ? 'Waiting for a connection'
    : stalled
      ? `Will try again shortly. ${stalled}`
      : 'Sending…';
  return (
    <Card>
      <Row spread>
        <AppText variant="title">{unitName(job.unitLabel)}</AppText>
        <Tag tone="pending" label={`${queue.length} waiting`} />
      </Row>
      <AppText ink="muted">{why}</AppText>
      <Hairline />
      {workLines(queue).map((line) => (
        <Summary key={line.key} line={line} />
      ))}
    </Card>
  );
}

export function SetAsideCard({ job, queue, onDiscard }: Props & { onDiscard: () => void }): ReactElement {
  const [retrying, setRetrying] = useState(false);
  const [problem, setProblem] = useState<string>();
  const unit = unitName(job.unitLabel);
  const retry = (): void => {
    setRetrying(true);
    setProblem(undefined);
    memberSync()
      .retry(job.jobId)
      .catch((error: unknown) => setProblem(messageOf(error)))
      .finally(() => setRetrying(false));
  };

  return (
    <Card tone="failed">
      <Row spread>
        <AppText variant="title">{unit}</AppText>
        <Tag tone="failed" label="Set aside" />
      </Row>
      {distinct(queue.map(({ setAside }) => setAside?.message)).map((reason) => (
        <AppText key={reason}>{reason}</AppText>
      ))}
      <Hairline />
      {workLines(queue).map((line) => (
        <Column key={line.key} gap="sm">
          <Summary line={line} />
          {line.texts.map((text) => (
            <AppText key={text} selectable style={styles.quote}>
              {text}
            </AppText>
          ))}
          {line.photoIds.length > 0 && (
            <Row wrap>
              {line.photoIds.map((id) => (
                <KeptPhoto key={id} id={id} title={line.title} />
              ))}
            </Row>
          )}
        </Column>
      ))}
      <Problem message={problem} />
      <Row>
        <Button grow variant="secondary" label="Discard" name={`Discard ${unit}`} onPress={onDiscard} />
        <Button grow label="Retry" name={`Retry ${unit}`} busy={retrying} onPress={retry} />
      </Row>
    </Card>
  );
}

function Summary({ line }: { line: WorkLine }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="strong">{line.title}</AppText>
      <AppText variant="caption" ink="muted">
        {line.summary}
      </AppText>
    </Column>
  );
}

function KeptPhoto({ id, title }: { id: string; title: string }): ReactElement | null {
  const source = usePhotoSource({ id, uploadState: 'failed' }, 'thumbnail');
  return source ? (
    <Image source={source} accessibilityLabel={`Photo for ${title}`} style={styles.photo} />
  ) : null;
}

const styles = StyleSheet.create({
  quote: { padding: space.md, borderRadius: radius.control, backgroundColor: color.raised },
  photo: { width: 72, height: 72, borderRadius: radius.control },
});
