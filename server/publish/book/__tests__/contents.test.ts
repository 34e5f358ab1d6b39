import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { pagesSaying, pdfOf, prepare, saveFile, streamOf } from './testBooks';

const utf16 = (text: string) => `<FEFF${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;

test('pictures show the crop box, turned, at one width whatever the page size', async () => {
  const blackCorner = '0 0 200 100 re f';
  const { outline, picture } = await prepare(
    saveFile(
      pdfOf([
        { entries: '/CropBox [0 0 200 100]', content: blackCorner },
        { entries: '/CropBox [0 0 200 100] /Rotate 90', content: blackCorner },
        { entries: '/MediaBox [0 0 9000 12000]' },
        { entries: '/CropBox [-100 -100 900 900]' },
        { entries: '/MediaBox [0 0 500 10000]' },
      ]),
    ),
  );
  assert.deepEqual(outline.aspects, [2, 0.5, 0.75, 4, 0.05]);
  const sizes = await Promise.all([1, 2, 3, 4, 5].map((page) => sharp(picture(page)).metadata()));
  assert.deepEqual(
    sizes.slice(0, 4).map(({ width, height }) => `${width}×${height}`),
    ['1900×950', '1900×3800', '1900×2533', '1900×475'],
  );
  assert.equal(sizes[4].height, 7600);
  for (const page of [1, 2]) assert.ok((await sharp(picture(page)).stats()).channels[0].mean < 3);
});

test('a picture keeps faint marks, a second colour and its paper’s tint', async () => {
  const [ink] = pagesSaying('Ink on white');
  const pages = ['0.85 g', '0.6 0 0 rg'].map((colour) => ({
    content: `${ink.content} ${colour} BT /F 14 Tf 300 40 Td (in pencil) Tj ET`,
  }));
  const tinted = { content: `0.96 0.93 0.85 rg 0 0 400 100 re f 0 g ${ink.content}` };
  const { picture } = await prepare(saveFile(pdfOf([ink, ...pages, tinted])));
  const coloursOf = async (page: number) => {
    const pixels = await sharp(picture(page)).raw().toBuffer();
    return [...new Set(pixels.toString('hex').match(/.{6}/g))].sort().join(' ');
  };
  assert.deepEqual(await Promise.all([1, 2, 3, 4].map(coloursOf)), [
    '000000 ffffff',
    '000000 d9d9d9 ffffff',
    '000000 990000 ffffff',
    '000000 f5edd9',
  ]);
});

test('the outline keeps what leads to a page, in reading order', async () => {
  const objects = [
    '<< /First 10 0 R >>',
    `<< /Title ${utf16(' اﳋﺎﲤﺔ\r\0')} /Dest (end) /Next 11 0 R >>`,
    '<< /Title (Web) /A << /S /URI /URI (https://example.org) >> /Next 12 0 R >>',
    '<< /Title (Deleted) /Dest [99 0 R /Fit] /Next 13 0 R >>',
    `<< /Title ${utf16('الباب')} /First 14 0 R /Next 10 0 R >>`,
    `<< /Title ${utf16('الفصل')} /A << /S /GoTo /D [5 0 R /Fit] >> >>`,
  ];
  const catalog = '/Outlines 9 0 R /Names << /Dests << /Names [(end) [7 0 R /Fit]] >> >>';
  const { outline } = await prepare(saveFile(pdfOf([{}, {}, {}], { catalog, objects })));
  assert.deepEqual(outline.chapters, [
    { title: 'الباب', page: 2, depth: 0 },
    { title: 'الفصل', page: 2, depth: 1 },
    { title: 'الخاتمة', page: 3, depth: 0 },
  ]);
});

test('labels that only repeat the page numbers are none', async () => {
  const catalog = '/PageLabels << /Nums [0 << /S /D >>] >>';
  const { outline } = await prepare(saveFile(pdfOf([{}, {}], { catalog })));
  assert.equal(outline.labels, null);
});

test('text stays on its page when a font spells a page break', async () => {
  const map = streamOf(
    '1 begincodespacerange <00> <FF> endcodespacerange 1 beginbfchar <58> <0041000C0042> endbfchar',
  );
  const font = '/F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica /ToUnicode 9 0 R >>';
  const pages = pagesSaying('one', 'X', 'three');
  pages[1].entries = `/Resources << /Font << ${font} >> >>`;
  const { text } = await prepare(saveFile(pdfOf(pages, { objects: [map] })));
  assert.deepEqual(
    text.pages.map((page) => page.layer),
    ['one', 'A B', 'three'],
  );
});
