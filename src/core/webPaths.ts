/** What the server and the service worker must agree on about the web app's addresses. */

const SERVER_PATH = /^\/(catalog|health|media)(\/|$)/;
const VERSIONED_PATH = /^\/(_expo\/static|assets)\//;
const FILE = /\.[\w-]+$/;

/** A file whose name changes whenever its content does. */
export function isVersionedPath(pathname: string): boolean {
  return VERSIONED_PATH.test(pathname);
}

/** A screen, as opposed to a file or a part of the HTTP interface. */
export function isAppPath(pathname: string): boolean {
  return !SERVER_PATH.test(pathname) && !isVersionedPath(pathname) && !FILE.test(pathname);
}
