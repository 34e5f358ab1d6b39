import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { strings } from '@/core/strings';
import { PALETTES } from '@/core/theme/tokens';
import { pageWithin } from '@/domain/reading/place';

import { useServices } from '../../../hooks/useServices';
import { usePalette } from '../../../theme/ThemeScope';
import { drawnTestID } from './drawnTestID';
import { NativePdf } from './NativePdf';
import { NightShade } from './NightShade';
import { PicturePager } from './PicturePager';
import type { PageViewProps, PdfFile } from './types';

export const NEEDS_WHOLE_PDF: boolean = true;

const TURNS = [
  { name: 'next', label: strings.reader.next },
  { name: 'previous', label: strings.reader.previous },
];

/** On a phone, the pictures cover the native view until it has drawn the same page. */
export function PageView(props: PageViewProps) {
  const { book, page, pdf, fit, night, inFront, onTurn, onStatus } = props;
  const { clock } = useServices();
  const { well } = usePalette();
  // At night the ground is inverted along with the page.
  const ground = { backgroundColor: night ? PALETTES.light.well : well };
  const [moved, setMoved] = useState(false);
  const [loaded, setLoaded] = useState<{ pdf?: PdfFile; fit?: string }>({});
  if (loaded.pdf && (loaded.pdf !== pdf || loaded.fit !== fit)) setLoaded({});
  // A picture that is zoomed or scrolled stays, or the page would jump under the learner's finger.
  const sharp = loaded.pdf !== undefined && !moved;

  useLayoutEffect(() => {
    if (sharp) onStatus(page, 'shown');
  }, [sharp, page, onStatus]);

  return (
    <NightShade night={night}>
      <View
        accessible={sharp}
        aria-hidden={!sharp}
        aria-label={strings.library.pageOf(page, book.pages)}
        accessibilityActions={TURNS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onTurn(pageWithin(book, page + (actionName === 'next' ? 1 : -1)))
        }
        testID={sharp && inFront ? drawnTestID(page) : undefined}
        collapsable={false}
        className="flex-1"
        style={ground}
      >
        {pdf && (
          <NativePdf
            key={`${pdf.uri} ${fit}`}
            {...props}
            uri={pdf.uri}
            clock={clock}
            onReady={() => setLoaded({ pdf, fit })}
          />
        )}
      </View>
      {!sharp && (
        <View className="absolute inset-0" style={ground}>
          <PicturePager {...props} onMoved={setMoved} />
        </View>
      )}
    </NightShade>
  );
}
