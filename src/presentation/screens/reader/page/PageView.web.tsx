import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { NightShade } from './NightShade';
import { openDocument } from './pdfjs/openDocument';
import { SharpPage } from './pdfjs/SharpPage';
import { PicturePager } from './PicturePager';
import type { PageViewProps, PdfFile, SharpPageProps } from './types';

export const NEEDS_WHOLE_PDF = false;

/** In the browser, pdf.js draws each page into the sheet that holds its picture. */
export function PageView(props: PageViewProps) {
  const { book, pdf, onPdfFault } = props;
  const [opened, setOpened] = useState<{ file: PdfFile; document: PDFDocumentProxy }>();
  const fault = useEffectEvent(onPdfFault);
  const open = useEffectEvent((file: PdfFile) =>
    openDocument(book, file, {
      onOpen: (document) => setOpened({ file, document }),
      onFault: fault,
    }),
  );
  useEffect(() => pdf && open(pdf), [pdf]);

  // What is drawn stays when its file is closed, until another file draws over it.
  const renderSharp =
    opened &&
    ((sharp: SharpPageProps) => (
      <SharpPage
        {...sharp}
        pdf={opened.document}
        local={opened.file.local}
        mayDraw={sharp.mayDraw && opened.file === pdf}
        onError={() => onPdfFault('failed')}
      />
    ));

  return (
    <View className={`flex-1 ${props.night ? 'bg-black' : 'bg-well'}`}>
      <NightShade night={props.night}>
        <PicturePager {...props} renderSharp={renderSharp} />
      </NightShade>
    </View>
  );
}
