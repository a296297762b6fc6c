import { countOf } from '@smart-home/domain/rules/wording';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Touch } from '@/components/ui/Touch';
import { color, grounds, radius, size, space } from '@/constants/theme';
import type { NewUnits } from './useNewUnits';

const MOST_SHOWN = 12;

export function named(labels: string[]): string {
  const more = labels.length - MOST_SHOWN;
  return labels.slice(0, MOST_SHOWN).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function UnitsPreview({
  preview: { fresh, repeated, existing, doubtful, formatted },
  reading: { blankRows = 0 },
  skipped,
  leftOut,
  leaveOut,
  addSkipped,
}: NewUnits): ReactElement {
  // Both ends, because that is where a spreadsheet has its headings and totals.
  const hidden = Math.max(0, fresh.length - MOST_SHOWN);
  const head = fresh.slice(0, MOST_SHOWN - 3);
  const tail = fresh.slice(head.length + hidden);
  const unit = (label: string): ReactElement => (
    <Touch
      key={label}
      aria-label={`Leave out ${label}`}
      onPress={() => leaveOut([...leftOut, label])}
      style={styles.unit}
    >
      <AppText variant="label" numberOfLines={1}>
        {label}
      </AppText>
      <X aria-hidden size={14} color={grounds.dark.muted} />
    </Touch>
  );
  return (
    <>
      {repeated.length > 0 && (
        <Notice tone="pending" message={`Repeated, and added once: ${named(repeated)}`} />
      )}
      {existing.length > 0 && (
        <Notice tone="pending" message={`Already in this project: ${named(existing)}`} />
      )}
      {blankRows > 0 && (
        <Notice tone="pending" message={`This column is empty in ${countOf(blankRows, 'row')}.`} />
      )}
      {formatted.length > 0 && (
        <Notice
          tone="pending"
          message={`Written as amounts, and added that way: ${named(formatted)}. If the doors read otherwise, format the column as text and paste again.`}
        />
      )}
      {doubtful.length > 0 && (
        <Notice tone="pending" message={`No number, so perhaps not a unit: ${named(doubtful)}`}>
          <Row>
            <Button
              variant="secondary"
              label={doubtful.length > 1 ? 'Leave these out' : 'Leave it out'}
              onPress={() => leaveOut([...leftOut, ...doubtful])}
            />
          </Row>
        </Notice>
      )}
      {fresh.length > 0 && (
        <Field label="Preview" hint="Tap one to leave it out.">
          <Row wrap>
            {head.map(unit)}
            {hidden > 0 && <AppText variant="caption" ink="muted">{`… ${hidden} more …`}</AppText>}
            {tail.map(unit)}
          </Row>
        </Field>
      )}
      {skipped.length > 0 && (
        <Row spread>
          <AppText ink="muted">{`Skipped as a title or heading: ${named(skipped)}`}</AppText>
          <Button variant="link" label="Add too" onPress={addSkipped} />
        </Row>
      )}
      {leftOut.length > 0 && (
        <Row spread>
          <AppText ink="muted">{`Left out: ${named(leftOut)}`}</AppText>
          <Button variant="link" label="Put back" onPress={() => leaveOut([])} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unit: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: color.raised,
  },
});
