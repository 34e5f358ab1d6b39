import fc from 'fast-check';

import { fileNameOf } from '../documents';

test.each([
  ['شهادة - عبدُ الله.pdf', 'شهادة - عبدُ الله.pdf'],
  ['../../a/b:c?.pdf', 'a b c.pdf'],
  ['100% #1\n.txt', '100 1.txt'],
  ['a\u202Efdp.png', 'a fdp.png'],
  ['...json', 'durus.json'],
])('%j is saved as %j', (name, saved) => {
  expect(fileNameOf(name)).toBe(saved);
});

test('any text makes one plain file name that keeps its extension', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (text) => {
      const name = fileNameOf(`${text}.pdf`, 2);
      expect(name).toMatch(/^[^./\\][^/\\\0]* \(2\)\.pdf$/su);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});
