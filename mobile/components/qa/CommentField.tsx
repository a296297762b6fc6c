import { LIMITS } from '@smart-home/domain/rules/limits';
import type { TaskType } from '@smart-home/domain/schemas/taskDefinition';
import { type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { Locked } from './Lock';

const STARTERS: Record<TaskType, string[]> = {
  photo: ['Photo is unclear', 'Show the whole device', 'Work looks unfinished'],
  checklist: ['An item was missed', 'Check this again'],
  pairing: ['Wrong device', 'Device is offline', 'Pair it again'],
  note: ['Add more detail', 'Note is unclear'],
  move_in: [],
};

export const joinComments = (...parts: string[]): string =>
  parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join('\n');

interface Props {
  type: TaskType;
  comment: string;
  onChange: (comment: string) => void;
}

/** Why a task is rejected. The usual reasons are offered while there is room for them. */
export function CommentField({ type, comment, onChange }: Props): ReactElement {
  const locked = useContext(Locked);
  const starters = STARTERS[type].filter(
    (starter) => !comment.includes(starter) && joinComments(comment, starter).length <= LIMITS.comment,
  );
  return (
    <>
      <Row wrap style={styles.chips}>
        {starters.map((starter) => (
          <Chip key={starter} label={starter} onPress={() => onChange(joinComments(comment, starter))} />
        ))}
      </Row>
      <TextField
        label="Comment"
        placeholder="What should the installer redo?"
        multiline
        editable={!locked}
        maxLength={LIMITS.comment}
        value={comment}
        onChangeText={onChange}
        style={styles.field}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 }, field: { minHeight: 72 } });
