import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';

interface Props {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Search size={20} color={colors.secondary} />
      <TextInput
        aria-label="Search by name"
        placeholder="Search by name"
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && <IconButton label="Clear search" icon={X} onPress={() => onChangeText('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.md, borderWidth: 1, flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
