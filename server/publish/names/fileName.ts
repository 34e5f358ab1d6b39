/** The last part of a path in the published folder, which has `/` on every system. */
export const fileNameOf = (shown: string) => shown.slice(shown.lastIndexOf('/') + 1);
