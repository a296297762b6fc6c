import type { Flag } from '@smart-home/domain/rules/flags';
import type { ReviewItem } from '@smart-home/domain/rules/reviewOrder';
import { isReworked } from '@smart-home/domain/rules/rework';
import type { Task } from '@smart-home/domain/schemas/task';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FinishedBy } from '@/components/tasks/FinishedBy';
import { AppText } from '@/components/ui/AppText';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import { Tag } from '@/components/ui/Tag';
import { color, radius, size, space, tones } from '@/constants/theme';
import { CleanLine } from './CleanLine';
import { Evidence, TroubleshootLogs } from './Evidence';
import { PhotoTiles } from './PhotoTiles';

/** Two cards share a row where each gets this much. */
const HALF = 320;
const PHOTOS_IN_HALF = 3;

interface Props {
  item: ReviewItem;
  /** Beside the title: the buttons, or the verdict that was given. */
  verdict: ReactNode;
  rejected: boolean;
  wrongIds?: string[];
  /** Those that were marked wrong when it was sent back. */
  earlierWrongIds?: string[];
  /** Under the evidence. */
  children?: ReactNode;
}

/** One task's evidence, in as little room as it needs. It goes in a TaskGrid. */
export function TaskCard(props: Props): ReactElement {
  const { item, verdict, rejected, wrongIds, earlierWrongIds, children } = props;
  const { task, before, flags, need } = item;
  const [open, setOpen] = useState(false);
  const detailed = need === 'flagged' || isReworked(task);
  const folded = need === 'clean' && !open;
  const tiles = <PhotoTiles item={item} stage="now" wrongIds={wrongIds} />;
  const evidence = <Evidence task={task} photos={tiles} />;
  const lonePhoto = need === 'photos' && !detailed && task.photos.length === 1;
  const title =
    need === 'clean' ? (
      <CleanLine task={task} open={open} onToggle={() => setOpen(!open)} />
    ) : (
      <Title task={task} />
    );

  return (
    <View
      role="group"
      aria-label={task.title}
      style={[
        styles.card,
        (detailed || task.photos.length > PHOTOS_IN_HALF) && styles.whole,
        detailed && styles.roomy,
        flags.length > 0 && styles.flagged,
        rejected && styles.rejected,
        need === 'clean' && styles.flush,
        folded && styles.line,
      ]}
    >
      {lonePhoto ? (
        <Row gap="md" style={styles.lone}>
          {tiles}
          <View style={styles.beside}>
            {title}
            <View style={[styles.verdict, styles.end]}>{verdict}</View>
          </View>
        </Row>
      ) : (
        <Row>
          <View style={[styles.title, need !== 'clean' && styles.padded]}>{title}</View>
          <View style={styles.verdict}>{verdict}</View>
        </Row>
      )}
      {flags.map((flag) => (
        <FlagLine key={flag.id} flag={flag} />
      ))}
      {task.instructions !== '' && (
        <AppText variant="caption" ink="muted" style={folded && styles.lastLine}>
          {task.instructions}
        </AppText>
      )}
      {isReworked(task) && (
        <AppText>
          <AppText variant="strong" tone="pending">
            Sent back for:{' '}
          </AppText>
          {task.qaComment}
        </AppText>
      )}
      {before ? (
        <>
          <Stage name="Before">
            {before.waiver !== null && <AppText>Waived: {before.waiver}</AppText>}
            <Evidence
              task={before}
              photos={<PhotoTiles item={item} stage="before" wrongIds={earlierWrongIds} />}
            />
          </Stage>
          <Hairline />
          <Stage name="After">{evidence}</Stage>
        </>
      ) : (
        !folded && !lonePhoto && evidence
      )}
      {(detailed || open) && task.waiver === null && <FinishedBy task={task} />}
      {!folded && <TroubleshootLogs logs={task.troubleshootLogs} />}
      {children ? (
        <Column gap="xs" style={folded && styles.lastLine}>
          {children}
        </Column>
      ) : null}
    </View>
  );
}

/** Cards side by side where there is room. The clean lines start a row of their own. */
export function TaskGrid({
  items,
  card,
}: {
  items: ReviewItem[];
  card: (item: ReviewItem) => ReactElement;
}): ReactElement | null {
  if (items.length === 0) return null;
  const firstClean = items.findIndex(({ need }) => need === 'clean');
  return (
    <View style={styles.grid}>
      {items.flatMap((item, index) =>
        index > 0 && index === firstClean
          ? [<View key="break" style={styles.break} />, card(item)]
          : card(item),
      )}
    </View>
  );
}

export function FlagLine({ flag }: { flag: Pick<Flag, 'label' | 'detail'> }): ReactElement {
  return (
    <Row style={styles.top}>
      <Tag label={flag.label} tone="pending" />
      <AppText>{flag.detail}</AppText>
    </Row>
  );
}

function Title({ task }: { task: Task }): ReactElement {
  return (
    <>
      <AppText role="heading" aria-level={3} variant="strong">
        {task.title}
      </AppText>
      <AppText variant="caption" ink="muted" numberOfLines={1}>
        {task.completedByName}
      </AppText>
    </>
  );
}

function Stage({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <Column role="group" aria-label={name} gap="xs">
      <AppText variant="label" ink="muted">
        {name}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  break: { width: '100%', marginTop: -space.sm },
  card: {
    flexBasis: HALF,
    flexGrow: 1,
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  whole: { flexBasis: '100%' },
  roomy: { gap: space.sm, paddingBottom: space.md },
  flush: { paddingTop: 0 },
  flagged: { borderColor: tones.pending },
  rejected: { borderColor: tones.failed },
  line: { paddingBottom: 0 },
  lastLine: { paddingBottom: space.sm },
  title: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  // For a title of two lines. One line fits in the height that the verdict takes anyway.
  padded: { paddingVertical: space.xs },
  lone: { alignItems: 'stretch', paddingTop: space.xs },
  beside: { flex: 1, justifyContent: 'space-between' },
  verdict: { marginRight: -space.xs },
  end: { alignSelf: 'flex-end' },
  top: { alignItems: 'flex-start' },
});
