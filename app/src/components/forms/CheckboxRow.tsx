import type { ReactElement, ReactNode } from 'react';

import { colors } from '../../../theme';
import { AppIcon } from '../base/AppIcon';
import { Touchable } from '../base/Touchable';
import { ListRow } from '../layout/ListRow';

export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <AppIcon name="checkbox-marked" size={24} />
  ) : (
    <AppIcon name="checkbox-blank-outline" size={24} color={colors.mutedText} />
  );
}

interface CheckboxRowProps {
  label: string;
  helperText?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  label,
  helperText,
  leading,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={helperText}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow
        title={label}
        subtitle={helperText}
        leading={
          <>
            <CheckboxIcon isChecked={isChecked} />
            {leading}
          </>
        }
      />
    </Touchable>
  );
}
