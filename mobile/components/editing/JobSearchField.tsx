import { LIMITS } from '@smart-home/domain/rules/limits';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { size } from '@/constants/theme';

interface Props {
  value: string;
  onChange: (search: string) => void;
}

export function JobSearchField({ value, onChange }: Props): ReactElement {
  return (
    <View>
      <TextField
        label="Search"
        placeholder="Unit, installer or date"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onChangeText={(text) => onChange(text.slice(0, LIMITS.search))}
        style={styles.input}
      />
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton icon={X} ink="muted" label="Clear search" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: size.touch },
  clear: { position: 'absolute', right: 0, bottom: 0 },
});
