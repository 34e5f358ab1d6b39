import { useEffect, useState } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ARTWORK, FONT_FAMILY, PAGE } from '@/domain/certificates/artwork';
import { certificateText, type TextLine } from '@/domain/certificates/page';
import type { Certificate } from '@/domain/certificates/record';

import { LoadingView } from '../../components/common/feedback/StateView';
import { LeftToRight } from '../../components/common/layout/LeftToRight';
import { useServices } from '../../hooks/useServices';
import { RIGHT_TO_LEFT } from '../../theme/direction';

/** Tall enough for Amiri's harakat. */
const LINE_HEIGHT = 2.4;

/** The words are native text over the drawing, since SVG text on Android does not join Arabic. */
export function CertificatePreview({ certificate }: { certificate: Certificate }) {
  const { certificatePress } = useServices();
  const [fontReady, setFontReady] = useState(false);
  const [width, setWidth] = useState(0);
  useEffect(() => {
    void certificatePress.loadFont().then(() => setFontReady(true));
  }, [certificatePress]);

  return (
    <View
      testID="certificate-preview"
      className="overflow-hidden rounded-lg border border-border"
      style={{ aspectRatio: PAGE.width / PAGE.height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - 2)}
    >
      {fontReady ? (
        <LeftToRight style={{ flex: 1 }}>
          <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${PAGE.width} ${PAGE.height}`}>
            {ARTWORK.map((shape) => (
              <Path key={shape.d} {...shape} />
            ))}
          </Svg>
          {width > 0 &&
            certificateText(certificate).map((line) => (
              <PlacedText key={`${line.x} ${line.y}`} line={line} scale={width / PAGE.width} />
            ))}
        </LeftToRight>
      ) : (
        <LoadingView />
      )}
    </View>
  );
}

/** Set at the page's own size and scaled as a whole, out of reach of any minimum font size. */
function PlacedText({ line, scale }: { line: TextLine; scale: number }) {
  const { text, x, y, size, color } = line;
  const width = 2 * Math.min(x, PAGE.width - x);
  const height = size * LINE_HEIGHT;
  return (
    <View
      style={{
        position: 'absolute',
        start: x * scale - width / 2,
        top: y * scale - height / 2,
        width,
        transform: [{ scale }],
      }}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={{
          fontFamily: FONT_FAMILY,
          fontSize: size,
          lineHeight: height,
          color,
          textAlign: 'center',
          writingDirection: 'rtl',
        }}
        {...RIGHT_TO_LEFT}
      >
        {text}
      </Text>
    </View>
  );
}
