/** A version 4 UUID. Browsers withhold `crypto.randomUUID` from pages served over plain HTTP. */
export function newId(): string {
  const random = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at: number) => {
    const byte = random[at] ?? 0;
    return (slot === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
  });
}
