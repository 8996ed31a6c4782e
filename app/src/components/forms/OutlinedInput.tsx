import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, cornerRadius, spacing, touchTargetSize } from '../../../theme';

export type OutlinedInputProps = Omit<ComponentProps<typeof TextInput>, 'label'>;

export function OutlinedInput({ style, ...props }: OutlinedInputProps): ReactElement {
  return (
    <TextInput
      mode="outlined"
      dense
      placeholderTextColor={colors.mutedText}
      outlineStyle={styles.outline}
      contentStyle={props.multiline && styles.multilineContent}
      style={[!props.multiline && styles.singleLine, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: cornerRadius },
  singleLine: { minHeight: touchTargetSize, justifyContent: 'center' },
  multilineContent: { minHeight: 72, paddingTop: spacing.md, paddingBottom: spacing.md },
});
