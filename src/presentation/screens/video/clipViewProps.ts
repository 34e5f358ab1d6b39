/** The clip starts by itself, under the platform's own controls. */
export interface ClipViewProps {
  uri: string;
  title: string;
  /** The clip pauses when this turns true. */
  interrupted: boolean;
  /** Must keep their identity. */
  onPlay(): void;
  onError(): void;
  /** Whether it cannot go on until more of the file has come. */
  onWaiting(waiting: boolean): void;
}
