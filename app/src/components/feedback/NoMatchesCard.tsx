import type { ReactElement } from 'react';

import { getText } from '../../translations';
import { EmptyCard } from '../feedback/EmptyCard';

export function NoMatchesCard(): ReactElement {
  return (
    <EmptyCard
      icon="account-search-outline"
      title={getText('common.noMatchesTitle')}
      message={getText('common.noMatchesBody')}
    />
  );
}
