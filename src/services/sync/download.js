import { recoverFromNewEpoch, retryOrphanedItems } from './epochRecovery';

/** Lets a started request leave, and the screen render, before a page occupies the thread. */
const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** `onPage({ records, remainingCount, hasMore })` is called after each stored page. */
export function createDownloader(replica, syncApi, onPage) {
  const { metadata } = replica;

  async function fetchFirstPage() {
    const { cursor } = replica.getCheckpoint();
    const { epochCursor } = metadata.getValues();
    if (!cursor && epochCursor) {
      const page = await syncApi.fetchPage(epochCursor);
      if (page.isReset) return page;
    }
    return syncApi.fetchPage(cursor);
  }

  async function storePage(page) {
    const { records, cursor, hasMore, isReset } = page;
    if (isReset) await recoverFromNewEpoch(replica);
    if (!metadata.getValues().epochCursor) await metadata.updateValues({ epochCursor: cursor });
    await retryOrphanedItems(replica, records);
    const hasDownloaded = replica.getCheckpoint().hasDownloaded || !hasMore;
    await replica.storeServerRecords(records, { cursor, hasDownloaded });
    onPage(page);
  }

  return {
    /** Downloads one page and returns whether more follow. */
    async downloadFirstPage() {
      const page = await fetchFirstPage();
      await storePage(page);
      return page.hasMore;
    },

    async downloadAllPages() {
      let page = await fetchFirstPage();
      while (page.hasMore) {
        // The next request runs while this page is stored. Its rejection is handled by the await.
        const nextPage = syncApi.fetchPage(page.cursor);
        nextPage.catch(() => {});
        await yieldToEventLoop();
        await storePage(page);
        page = await nextPage;
      }
      await storePage(page);
    },
  };
}
