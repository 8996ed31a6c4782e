import { useState } from 'react';

import { useLiveQuery, type LiveResult } from './useLiveQuery';
import type { LiveQuery } from '../../data/liveQuery';

const FIRST_PAGE_SIZE = 20;

export interface PagedResult<T> extends LiveResult<T[]> {
  isLoadingMore: boolean;
  loadMore: () => void;
}

/**
 * Pages through a list whose rows all stay live. Each page doubles the query's limit, which keeps
 * total reads under twice the rows shown. Of a cached query, only the first page is saved.
 */
export function usePagedQuery<T>(
  createQuery: (rowLimit: number) => LiveQuery<T[]>,
): PagedResult<T> {
  const listKey = createQuery(FIRST_PAGE_SIZE).key;
  const [rowLimitByListKey, setRowLimitByListKey] = useState<Record<string, number>>({});
  const rowLimit = rowLimitByListKey[listKey] ?? FIRST_PAGE_SIZE;

  function createPageQuery(pageLimit: number): LiveQuery<T[]> {
    const query = createQuery(pageLimit);
    return { ...query, isCached: query.isCached && pageLimit === FIRST_PAGE_SIZE };
  }
  // Keeps the saved page current while a larger one is on screen.
  useLiveQuery(createPageQuery(FIRST_PAGE_SIZE));
  const currentPage = useLiveQuery(createPageQuery(rowLimit));
  const isLoadingMore = rowLimit > FIRST_PAGE_SIZE && currentPage.data === undefined;
  const previousPage = useLiveQuery(isLoadingMore ? createPageQuery(rowLimit / 2) : null);

  function loadMore(): void {
    if (currentPage.data?.length === rowLimit) setRowLimitByListKey({ [listKey]: 2 * rowLimit });
  }
  return { ...currentPage, data: currentPage.data ?? previousPage.data, isLoadingMore, loadMore };
}
