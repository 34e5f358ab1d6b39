import { inspectMedia } from '../media/checks';
import type { Converter } from '../media/converter';
import type { Probe } from '../media/probe';
import { CHANGED_MEANWHILE, type Stage, type StageContext } from './stage';

const COST_OF_A_SECOND = { audio: 0.006, video: 0.5 };

/** Lessons and clips: converted once for each content, and remembered. */
export function recordingStage<Fields extends object>(
  converter: Converter<Fields>,
  { workspace, hashes, limit }: StageContext,
): Stage<Fields> {
  const { kind, schema } = converter;
  return {
    async inspect(source) {
      const { file } = source;
      const record = workspace.recordPath(hashes.of(source), kind);

      async function convert(probe: Probe, advance: (share: number) => void) {
        const onProgress = (seconds: number) => advance(seconds / probe.seconds);
        const fields = await converter.convert({ file, probe, workspace, onProgress });
        if (!(await hashes.isUnchanged(source))) throw new Error(CHANGED_MEANWHILE);
        await workspace.writeRecord(record, fields);
        return fields;
      }

      const remembered = await workspace.readRecord(record, schema);
      if (remembered && workspace.hasMediaOf(remembered)) {
        // Another publish may clear the media before this one has the lock.
        const redo = async () => convert(await inspectMedia(file, kind), () => {});
        return {
          cost: 0,
          run: async () => (workspace.hasMediaOf(remembered) ? remembered : limit(redo)),
        };
      }
      const probe = await inspectMedia(file, kind);
      return {
        cost: Math.max(1, probe.seconds) * COST_OF_A_SECOND[kind],
        run: (advance) => limit(convert, probe, advance),
      };
    },
  };
}
