import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 300;

/**
 * Deletes every result of `query`. Each page is deleted after `deleteDependents` has finished with
 * it, so an interrupted run finds the same page again.
 */
export async function deleteInPages<T, TStored extends DocumentData>(
  query: Query<T, TStored>,
  deleteDependents?: (page: QueryDocumentSnapshot<T, TStored>[]) => Promise<void>,
): Promise<void> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = (await pageQuery.get()).docs;
  while (page.length > 0) {
    await deleteDependents?.(page);
    const batch = query.firestore.batch();
    for (const document of page) batch.delete(document.ref);
    await batch.commit();
    if (page.length < PAGE_SIZE) return;
    page = (await pageQuery.startAfter(page.at(-1)).get()).docs;
  }
}
