import { Component } from 'react';
import { Platform, View } from 'react-native';

import { phone } from '../phone';

const LOAD_MS = 30;

/** What a test sees of the native view, and does to it. */
export const pdfView = {
  /** The one on screen. */
  current: undefined as Pdf | undefined,
  loads: 0,
  /** What the next loads find: a number of pages, or a file that will not open. */
  file: 120 as number | 'damaged',
};
phone.onReset(() => Object.assign(pdfView, { current: undefined, loads: 0, file: 120 }));

const nativeProps = (props) =>
  JSON.stringify(props, (_, value) => (typeof value === 'function' ? undefined : value));

/** Reloads at any change of a prop, passes page 1 as it loads, and mirrors Android's pages. */
export default class Pdf extends Component<any> {
  /** The page that the learner sees. */
  showing?: number;
  private sentTo = this.props.page ?? 1;
  private pages = 0;
  private loading;

  componentDidMount() {
    if (!this.props.source.uri.startsWith('file://') || this.props.trustAllCerts !== false) {
      throw new Error('The view is to be given a local file, and to trust no certificate.');
    }
    pdfView.current = this;
    this.load(Platform.OS === 'android' ? 2 : 1);
  }

  componentDidUpdate(before) {
    if (nativeProps(before) === nativeProps(this.props)) return;
    this.sentTo = this.props.page ?? 1;
    this.load(1);
  }

  componentWillUnmount() {
    clearTimeout(this.loading);
    if (pdfView.current === this) pdfView.current = undefined;
  }

  swipe(pages: number) {
    this.arrive(this.position(this.showing) + pages);
  }

  render() {
    return <View testID="native-pdf" />;
  }

  private position(page: number) {
    return Platform.OS === 'android' && this.props.enableRTL ? this.pages + 1 - page : page;
  }

  private arrive(position: number) {
    if (this.showing === this.position(position)) return;
    this.showing = this.position(position);
    this.props.onPageChanged(position, this.pages);
  }

  private load(times: number) {
    pdfView.loads += 1;
    this.showing = undefined;
    this.loading = setTimeout(() => {
      if (pdfView.file === 'damaged') return this.props.onError(new Error('Load pdf failed.'));
      this.pages = pdfView.file;
      this.props.onLoadComplete(this.pages, this.props.source.uri, { width: 595, height: 842 });
      this.arrive(1);
      this.arrive(Math.min(this.sentTo, this.pages));
      if (times > 1) {
        pdfView.loads -= 1;
        this.load(times - 1);
      }
    }, LOAD_MS);
  }
}
