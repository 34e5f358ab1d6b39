/** A long book's text takes megabytes, so it is not kept for long after its screen has closed. */
const KEPT_MS = 60_000;

/** The options of a query of media, which never changes and may be on the device. */
export function mediaQuery(online: boolean, wanted = true) {
  return {
    // Switched off after a failure offline, and so tried again when the server is back.
    enabled: (query: { state: { status: string } }) =>
      wanted && (online || query.state.status !== 'error'),
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
    gcTime: KEPT_MS,
    structuralSharing: false,
  } as const;
}
