import type { ReactElement, ReactNode } from 'react';

import { colors } from '../../../theme';
import { AppIcon } from '../base/AppIcon';
import { Touchable } from '../base/Touchable';
import { ListRow } from '../layout/ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
}

/** One radio button of a vertical list. */
export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect()}>
      <ListRow
        {...content}
        trailing={
          <AppIcon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            size={24}
            color={isSelected ? colors.text : colors.mutedText}
          />
        }
      />
    </Touchable>
  );
}
