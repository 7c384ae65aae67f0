import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters } from '@/domain/text';
import { radius, spacing } from '@/theme/metrics';
import { MAX_FONT_SCALE, typography } from '@/theme/typography';
import { usePalette } from '@/theme/usePalette';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

type Props = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  error?: string | null;
  /** Shows a counter. Longer text can be typed, so that a paste is not cut silently. */
  maxCharacterCount?: number;
};

export function TextField({
  label,
  value,
  error,
  maxCharacterCount,
  ...inputProps
}: Props): ReactNode {
  const palette = usePalette();
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = typography.body.style;

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="subheading" isMuted style={styles.label}>
          {label}
        </AppText>
        {maxCharacterCount !== undefined && (
          <AppText variant="caption" isMuted isNumeric>
            {countCharacters(value)}/{maxCharacterCount}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.secondaryText}
        style={[
          styles.input,
          { fontFamily, fontSize, color: palette.text, backgroundColor: palette.cardInset },
          { borderColor: error ? palette.destructive : palette.cardInset },
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.inset,
    borderWidth: 1.5,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
