import type { Page } from '@playwright/test';

// As text, since tsx adds helpers to a function that the page does not have.
const withTable = (mode: string, job: string) => `new Promise((resolve, reject) => {
  const opening = indexedDB.open('durus', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('values');
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('values', '${mode}');
    const table = transaction.objectStore('values');
    const request = ${job};
    transaction.oncomplete = () => { opening.result.close(); resolve(request?.result); };
    transaction.onabort = () => reject(transaction.error);
  };
})`;

/** The learner's records of one kind, such as `bookmarks`, as they are on disk. */
export async function storedRecords(page: Page, kind: string) {
  const range = `IDBKeyRange.bound('learner/${kind}/', 'learner/${kind}/~')`;
  const texts: string[] = await page.evaluate(withTable('readonly', `table.getAll(${range})`));
  return texts.map((text) => JSON.parse(text).data);
}

/** Stores records by `kind/id`, for the next load. The page must be on the app's origin. */
export async function seedRecords(page: Page, records: Record<string, object>) {
  const entries = Object.entries(records).map(([key, data]) => [
    `learner/${key}`,
    JSON.stringify({ v: 1, data }),
  ]);
  const put = `${JSON.stringify(entries)}.forEach(([key, text]) => table.put(text, key))`;
  await page.evaluate(withTable('readwrite', put));
}
