import type { Unsubscribe } from '../observable';
import type { Clock } from '../ports';

/** Long enough for a view to get where it was sent, and to draw that page. */
const SETTLE_MS = 400;

interface Deps {
  clock: Clock;
  sendTo(page: number): void;
  /** The learner moved the view. */
  onTurn(page: number): void;
  /** The view has loaded, and has had time to draw the page. */
  onReady(): void;
}

/**
 * Keeps a phone's PDF view on the reader's page. The view also reports the pages that it passes
 * while it loads, resizes or jumps (page 1 among them), and none of those may become the place.
 */
export class PageFollower {
  private loaded = false;
  private reported?: number;
  /** Sent to `page`, and not there yet as far as it has said. */
  private travelling = false;
  private stopWaiting?: Unsubscribe;

  constructor(
    private page: number,
    private readonly deps: Deps,
  ) {}

  /** The reader's page, whatever changed it. */
  show(page: number): void {
    if (page === this.page) return;
    this.page = page;
    this.resend();
  }

  /** Android loads twice at first, and again on coming back from under another screen. */
  onLoaded(): void {
    this.loaded = true;
    this.resend();
  }

  onReported(page: number): void {
    this.reported = page;
    if (page === this.page) this.travelling = false;
    else if (this.loaded && !this.travelling) {
      this.page = page;
      this.deps.onTurn(page);
    }
  }

  /** Also for a change of size, at which iOS goes back to the page that it was last sent to. */
  resend(): void {
    if (this.loaded) this.send(true);
  }

  stop(): void {
    this.stopWaiting?.();
  }

  private send(mayRepeat: boolean): void {
    this.stop();
    this.travelling = true;
    // A view that is there already says nothing.
    this.stopWaiting = this.deps.clock.after(SETTLE_MS, () => {
      const astray = this.reported !== undefined && this.reported !== this.page;
      if (astray && mayRepeat) return this.send(false);
      this.travelling = false;
      this.deps.onReady();
    });
    this.deps.sendTo(this.page);
  }
}
