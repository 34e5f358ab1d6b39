import { isAppPath, isVersionedPath } from '../webPaths';

test.each(['/', '/tracks', '/lesson/a-1', '/lesson/a-1.', '/read/b/', '/catalogue', '/mediation'])(
  '%s is a screen',
  (pathname) => expect([isAppPath(pathname), isVersionedPath(pathname)]).toEqual([true, false]),
);

test.each(['/catalog', '/health', '/media/a', '/sw.js', '/index.html', '/icons/icon-192.png'])(
  '%s is no screen, and may change',
  (pathname) => expect([isAppPath(pathname), isVersionedPath(pathname)]).toEqual([false, false]),
);

test.each(['/_expo/static/js/web/a-1.js', '/assets/a.1.ttf'])('%s never changes', (pathname) =>
  expect([isAppPath(pathname), isVersionedPath(pathname)]).toEqual([false, true]),
);
