import { AccessibilityInfo } from 'react-native';

import { State } from '@/domain/observable';
import {
  AT_REST,
  keepOnStage,
  zoomAbout,
  type PagePose,
  type Point,
  type Size,
} from '@/domain/reading/viewport';

const GLIDE_MS = 200;

export interface Scene {
  page: number;
  pages: number;
  /** The current page's size before any zoom. */
  size: Size;
  stage: Size;
  onTurn(page: number): void;
  onMiddleTap(): void;
}

export interface MotionState {
  /** The page that was moved. Any other is at rest. */
  page: number;
  pose: PagePose;
  /** How far a swipe has carried that page and its neighbours to the right. */
  slide: number;
}

export function poseIn(state: MotionState, page: number): PagePose {
  return state.page === page ? state.pose : AT_REST;
}

/** The zoom, scroll and slide of the pages, as fingers, wheel and keys move them. */
export class PageMotion {
  readonly state = new State<MotionState>({ page: 0, pose: AT_REST, slide: 0 });
  private frame?: number;
  private finishGlide?: () => void;
  private reduced = false;

  constructor(private current: Scene) {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => (this.reduced = reduced));
  }

  get scene(): Scene {
    return this.current;
  }

  get pose(): PagePose {
    return this.kept(poseIn(this.state.get(), this.scene.page));
  }

  get centre(): Point {
    return { x: this.scene.stage.width / 2, y: this.scene.stage.height / 2 };
  }

  follow(scene: Scene): void {
    const turned = scene.page !== this.current.page;
    this.current = scene;
    if (!turned || this.state.get().slide !== 0) return;
    this.stop();
    this.rest();
  }

  canTurn(step: number): boolean {
    const { page, pages } = this.scene;
    return step !== 0 && page + step >= 1 && page + step <= pages;
  }

  turn(step: number): void {
    if (this.canTurn(step)) this.scene.onTurn(this.scene.page + step);
  }

  kept(pose: PagePose): PagePose {
    return keepOnStage(pose, this.scene.size, this.scene.stage);
  }

  moveTo(pose: PagePose, slide = 0): void {
    this.state.patch({ page: this.scene.page, pose: this.kept(pose), slide });
  }

  /** False where the page is at its edge already. */
  scrollBy(right: number, down: number): boolean {
    this.stop();
    const from = this.pose;
    this.moveTo({ ...from, x: from.x - right, y: from.y - down });
    return Math.hypot(this.pose.x - from.x, this.pose.y - from.y) >= 0.5;
  }

  zoomBy(factor: number, about = this.centre): void {
    this.stop();
    this.moveTo(zoomAbout(this.pose, this.pose.zoom * factor, about));
  }

  glideTo(pose: PagePose, ms = GLIDE_MS): void {
    const [from, to] = [this.pose, this.kept(pose)];
    this.glide(ms, (part) => {
      const at = (key: keyof PagePose) => from[key] + (to[key] - from[key]) * part;
      this.moveTo({ zoom: at('zoom'), x: at('x'), y: at('y') });
    });
  }

  /** Ends a swipe. The turn is reported at once, and the pages then slide into place. */
  settle(step: number): void {
    const from = this.state.get().slide;
    const turns = this.canTurn(step);
    const to = turns ? step * this.scene.stage.width : 0;
    this.turn(step);
    this.glide(
      GLIDE_MS,
      (part) => this.state.patch({ slide: from + (to - from) * part }),
      () => (turns ? this.rest() : this.state.patch({ slide: 0 })),
    );
  }

  stop(): void {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
    const finish = this.finishGlide;
    this.frame = this.finishGlide = undefined;
    finish?.();
  }

  private rest(): void {
    this.state.patch({ page: 0, pose: AT_REST, slide: 0 });
  }

  private glide(ms: number, show: (part: number) => void, finish?: () => void): void {
    this.stop();
    this.finishGlide = finish;
    const start = performance.now();
    const draw = () => {
      const time = this.reduced ? 1 : Math.min(1, (performance.now() - start) / ms);
      show(1 - (1 - time) ** 3);
      if (time < 1) this.frame = requestAnimationFrame(draw);
      else this.stop();
    };
    draw();
  }
}
