import type { ReactElement, ReactNode } from 'react';

import { SETTINGS_LISTS, type SettingsListId } from './settingsLists';
import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { EmptyCard } from '../../components/feedback/EmptyCard';
import { Notice } from '../../components/feedback/Notice';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { LiveResult } from '../../stores/live/useLiveQuery';
import { getText } from '../../translations';

interface SettingsItemListProps<T> {
  listId: SettingsListId;
  result: LiveResult<T[]>;
  renderItems: (items: T[]) => ReactNode;
  onAdd: () => void;
}

/** The page that lists a team's presets or groups. */
export function SettingsItemList<T>({
  listId,
  result,
  renderItems,
  onAdd,
}: SettingsItemListProps<T>): ReactElement {
  const items = result.data;
  if (!items) {
    return (
      <ScrollScreen>
        <QueryFallback result={result} />
      </ScrollScreen>
    );
  }
  const { maxCount, icon } = SETTINGS_LISTS[listId];
  const isFull = items.length >= maxCount;
  const introText = getText(`${listId}.intro`);

  return (
    <ScrollScreen
      footer={
        <>
          {isFull && (
            <Notice tone="info" message={getText(`${listId}.limitReached`, { maxCount })} />
          )}
          <AppButton
            icon="plus"
            label={getText(`${listId}.add`)}
            isDisabled={isFull}
            onPress={onAdd}
          />
        </>
      }
    >
      {items.length === 0 ? (
        <EmptyCard icon={icon} title={getText(`${listId}.emptyTitle`)} message={introText} />
      ) : (
        <>
          <AppText variant="secondary">{introText}</AppText>
          <AppText variant="sectionLabel">
            {getText(`${listId}.usage`, { count: items.length, maxCount })}
          </AppText>
          {renderItems(items)}
        </>
      )}
    </ScrollScreen>
  );
}
