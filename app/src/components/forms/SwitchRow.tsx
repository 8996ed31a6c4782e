import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { spacing } from '../../../theme';
import { ListRow } from '../layout/ListRow';

interface SwitchRowProps {
  label: string;
  helperText?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  label,
  helperText,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={helperText}
      action={
        <Switch
          aria-label={label}
          hitSlop={spacing.md}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
        />
      }
    />
  );
}
