import type { Api } from '../api';
import type { Replica } from './replica';

/** Each page is stored with its cursor, so a download that breaks off goes on where it stopped. */
export async function pull(api: Api, replica: Replica): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const page = await api.records.changesSince(replica.progress.getState().cursor);
    replica.takePage(page);
    hasMore = page.hasMore;
  }
}
