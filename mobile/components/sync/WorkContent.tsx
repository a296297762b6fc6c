import type { Content } from '@smart-home/domain/edits/kind';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import { color, grounds, radius, space, tones } from '@/constants/theme';
import type { WorkLine } from './wording';

export function WorkSummary({ line }: { line: WorkLine }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="strong">{line.title}</AppText>
      <AppText variant="caption" ink="muted">
        {line.summary}
      </AppText>
    </Column>
  );
}

/** One version of a task's ticks and text, which can be copied. */
export function WorkContent({
  texts = [],
  items = [],
  heading,
}: Content & { heading?: string }): ReactElement | null {
  if (texts.length + items.length === 0) return null;
  return (
    <Column gap="sm" style={styles.quote}>
      {heading ? (
        <AppText variant="label" ink="muted">
          {heading}
        </AppText>
      ) : null}
      {items.map(({ label, ticked }, index) => {
        const Icon = ticked ? SquareCheck : Square;
        return (
          <Row key={index}>
            <Icon aria-hidden size={18} color={ticked ? tones.done : grounds.dark.muted} />
            <AppText ink={ticked ? undefined : 'muted'} style={styles.item}>
              {ticked ? label : `${label} (not ticked)`}
            </AppText>
          </Row>
        );
      })}
      {texts.map((text) => (
        <AppText key={text} selectable>
          {text}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { padding: space.md, borderRadius: radius.control, backgroundColor: color.raised },
  item: { flex: 1 },
});
