import { Component } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { Book } from '@/domain/catalog/schema';
import type { ReadingService } from '@/domain/reading/readingService';

import { useServices } from '../../../hooks/useServices';

const STYLE = { flex: 1, backgroundColor: 'transparent' };
/** As it loads, the view passes other pages, the first among them, on its way to its own. */
const SETTLE_MS = 400;

interface Props {
  book: Book;
  page: number;
  uri: string;
  onFault(): void;
}

/** Wherever it is left becomes the place in the book. */
export function PdfView(props: Props) {
  return <MountedOnce {...props} reading={useServices().reading} />;
}

/** Any change of a prop reloads the native view, and a reload while it draws can crash it. */
class MountedOnce extends Component<Props & { reading: ReadingService }> {
  private page = this.props.page;
  private loaded = false;
  private settling?: ReturnType<typeof setTimeout>;
  private stopWatching?: () => void;

  // Pages go down the screen: Android's right-to-left paging mirrors their numbers.
  private readonly element = (
    <Pdf
      source={{ uri: this.props.uri }}
      page={this.props.page}
      fitPolicy={0}
      trustAllCerts={false}
      renderActivityIndicator={() => <View />}
      style={STYLE}
      onLoadComplete={(pages) => this.onLoaded(pages)}
      onPageChanged={(page) => this.onPage(page)}
      onError={() => this.props.onFault()}
    />
  );

  override componentWillUnmount() {
    clearTimeout(this.settling);
    this.stopWatching?.();
  }

  override render() {
    return this.element;
  }

  private onLoaded(pages: number) {
    // A damaged file may open with some of its pages gone.
    if (pages < this.props.book.pages) return this.props.onFault();
    this.loaded = false;
    clearTimeout(this.settling);
    this.settling = setTimeout(() => {
      this.loaded = true;
      this.keep(this.page);
    }, SETTLE_MS);
  }

  private onPage(page: number) {
    if (this.loaded && page !== this.page) this.keep(page);
  }

  private keep(page: number) {
    const { reading, book } = this.props;
    const distance = Math.abs(page - (reading.resumePage(book) ?? 1));
    if (distance > 1) void reading.jump(book, { page });
    if (distance === 1) void reading.turnTo(book, { page });
    this.page = page;
    this.stopWatching?.();
    this.stopWatching = reading.watchPage(book, page);
  }
}
