import { Component, createRef } from 'react';
import { View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';

import type { Clock } from '@/domain/ports';
import { PageFollower } from '@/domain/reading/pageFollower';
import { pageWithin } from '@/domain/reading/place';
import { MAX_ZOOM, stepForTap } from '@/domain/reading/viewport';

import { nativePaging } from './nativePaging';
import type { PageViewProps } from './types';

const STYLE = { flex: 1, backgroundColor: 'transparent' };
const FIT_POLICY = { width: 0, page: 2 } as const;

interface Props extends PageViewProps {
  uri: string;
  clock: Clock;
  onReady(): void;
}

/** Any change of a prop reloads the native view, so it is made once: key this by `uri` and `fit`. */
export class NativePdf extends Component<Props> {
  private readonly view = createRef<PdfRef>();

  private readonly follower = new PageFollower(this.props.page, {
    clock: this.props.clock,
    sendTo: (page) => this.view.current?.setPage(page),
    onTurn: (page) => this.props.onTurn(page),
    onReady: () => this.props.onReady(),
  });

  private readonly element = (
    <Pdf
      ref={this.view}
      source={{ uri: this.props.uri }}
      page={this.props.page}
      fitPolicy={FIT_POLICY[this.props.fit]}
      horizontal={nativePaging.horizontal}
      enableRTL={nativePaging.enableRTL}
      enablePaging
      spacing={0}
      maxScale={MAX_ZOOM}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      style={STYLE}
      onLoadComplete={(pages) => this.onLoaded(pages)}
      onPageChanged={(page) => this.follower.onReported(page)}
      onPageSingleTap={(_, x) => this.onTap(x / nativePaging.tapUnitsPerPoint)}
      onError={() => this.props.onPdfFault('failed')}
    />
  );

  override componentDidUpdate({ page, stage }: Props) {
    const { width, height } = this.props.stage;
    if (page !== this.props.page) this.follower.show(this.props.page);
    if (stage.width !== width || stage.height !== height) this.follower.resend();
  }

  override componentWillUnmount() {
    this.follower.stop();
  }

  override render() {
    // Sized from here, so that the follower hears of a rotation before the view does.
    return <View style={this.props.stage}>{this.element}</View>;
  }

  private onLoaded(pages: number) {
    // A damaged file may open with some of its pages gone.
    if (pages < this.props.book.pages) this.props.onPdfFault('failed');
    else this.follower.onLoaded();
  }

  private onTap(x: number) {
    const { book, page, stage, onTurn, onMiddleTap } = this.props;
    const step = stepForTap(x, stage.width);
    if (step === 0) onMiddleTap();
    else onTurn(pageWithin(book, page + step));
  }
}
