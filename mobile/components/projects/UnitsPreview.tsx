import type { UnitPreview } from '@smart-home/domain/rules/unitLists';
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

const MOST_SHOWN = 12;

interface Props {
  preview: UnitPreview;
  leftOut: string[];
  onLeaveOut: (labels: string[]) => void;
}

function named(labels: string[]): string {
  const more = labels.length - MOST_SHOWN;
  return labels.slice(0, MOST_SHOWN).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

export function UnitsPreview({
  preview: { fresh, repeated, existing, doubtful },
  leftOut,
  onLeaveOut,
}: Props): ReactElement {
  // Both ends, because that is where a spreadsheet has its headings and totals.
  const hidden = Math.max(0, fresh.length - MOST_SHOWN);
  const head = fresh.slice(0, MOST_SHOWN - 3);
  const tail = fresh.slice(head.length + hidden);
  const unit = (label: string): ReactElement => (
    <Touch
      key={label}
      aria-label={`Leave out ${label}`}
      onPress={() => onLeaveOut([...leftOut, label])}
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
      {doubtful.length > 0 && (
        <Notice tone="pending" message={`No number, so perhaps not a unit: ${named(doubtful)}`}>
          <Row>
            <Button
              variant="secondary"
              label={doubtful.length > 1 ? 'Leave these out' : 'Leave it out'}
              onPress={() => onLeaveOut([...leftOut, ...doubtful])}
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
      {leftOut.length > 0 && (
        <Row spread>
          <AppText ink="muted">{`Left out: ${named(leftOut)}`}</AppText>
          <Button variant="link" label="Put back" onPress={() => onLeaveOut([])} />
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
