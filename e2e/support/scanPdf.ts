import { deflateSync } from 'node:zlib';

export interface ScannedPage {
  width: number;
  height: number;
  /** One bit a pixel, with 1 for white. */
  bits: Buffer;
}

/**
 * A black-and-white scan that repeats `scans`, laid out as scanners do it: each page's description
 * lies beside its picture. The page tree has `branches` to a node, and is flat by default.
 */
export function scanPdf(scans: ScannedPage[], pages: number, branches = pages): Buffer {
  const pictures = scans.map(({ bits }) => deflateSync(bits));
  const parts: Buffer[] = [];
  const offsets = [0, 0];
  let length = 0;
  const write = (part: string | Buffer) => {
    parts.push(typeof part === 'string' ? Buffer.from(part) : part);
    length += parts.at(-1).length;
  };
  const newId = () => offsets.push(0) - 1;
  const put = (id: number, entries: string, stream?: Buffer) => {
    offsets[id] = length;
    write(`${id} 0 obj\n<< ${entries}${stream ? ` /Length ${stream.length}` : ''} >>\n`);
    if (stream) ['stream\n', stream, '\nendstream\n'].forEach(write);
    write('endobj\n');
    return `${id} 0 R`;
  };

  function putPage(index: number, parent: number) {
    const { width, height } = scans[index % scans.length];
    const format = '/Subtype /Image /ColorSpace /DeviceGray /BitsPerComponent 1';
    const entries = `${format} /Width ${width} /Height ${height} /Filter /FlateDecode`;
    const picture = put(newId(), entries, pictures[index % scans.length]);
    const contents = put(newId(), '', Buffer.from('480 0 0 680 0 0 cm /Scan Do'));
    const drawing = `/Contents ${contents} /Resources << /XObject << /Scan ${picture} >> >>`;
    return put(newId(), `/Type /Page /Parent ${parent} 0 R /MediaBox [0 0 480 680] ${drawing}`);
  }

  function putNode(first: number, count: number, parent?: number): string {
    const id = newId();
    const each = Math.ceil(count / branches);
    const kids = [];
    for (let at = first; at < first + count; at += each) {
      const size = Math.min(each, first + count - at);
      kids.push(size === 1 ? putPage(at, id) : putNode(at, size, id));
    }
    const up = parent ? `/Parent ${parent} 0 R` : '';
    return put(id, `/Type /Pages ${up} /Count ${count} /Kids [${kids.join(' ')}]`);
  }

  write('%PDF-1.4\n');
  put(1, `/Type /Catalog /Pages ${putNode(0, pages)}`);
  const table = offsets.slice(1).map((offset) => `${`${offset}`.padStart(10, '0')} 00000 n \n`);
  const trailer = `trailer\n<< /Size ${offsets.length} /Root 1 0 R >>\nstartxref\n${length}\n%%EOF\n`;
  write(`xref\n0 ${offsets.length}\n0000000000 65535 f \n${table.join('')}${trailer}`);
  return Buffer.concat(parts);
}
