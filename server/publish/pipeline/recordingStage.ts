import { z } from 'zod';

import { checkWhole, inspectMedia } from '../media/checks';
import type { ConversionJob, Converter } from '../media/converter';
import { CHANGED_MEANWHILE, type Job, type Stage, type StageContext } from './stage';

const COST_OF_A_SECOND = { audio: 0.009, video: 0.5 };

/** Lessons and clips: converted once for each content, and remembered. */
export function recordingStage<Fields extends object>(
  converter: Converter<Fields>,
  { workspace, hashes, limit, published, findings }: StageContext,
): Stage<Fields> {
  const { kind } = converter;
  const recordSchema = z.object({ fields: converter.schema, media: z.string() });
  return {
    async inspect(source) {
      const { file, shown } = source;
      const hash = hashes.of(source);
      const record = workspace.recordPath(hash, kind);
      const inCatalog = published.of(kind === 'audio' ? 'lesson' : 'video', hash);
      let hasComplained = false;

      function complain(cause: string) {
        if (!inCatalog) throw new Error(cause);
        if (!hasComplained) findings.notes.push({ file: shown, cause });
        hasComplained = true;
      }

      async function review(job: ConversionJob) {
        const verdict = inCatalog && (await converter.review(job, inCatalog));
        if (verdict?.reason) published.redone.set(hash, verdict.reason);
        return verdict;
      }

      async function produce(job: ConversionJob) {
        const verdict = await review(job);
        const fields = await (verdict?.keep?.() ?? converter.convert(job));
        if (!(await hashes.isUnchanged(source))) throw new Error(CHANGED_MEANWHILE);
        await workspace.writeRecord(record, { fields, media: workspace.stateOfMedia(fields) });
        return fields;
      }

      async function plan(): Promise<Job<Fields>> {
        const probe = await inspectMedia(file, kind);
        await checkWhole(file, probe, complain);
        const jobWith = (onProgress: (share: number) => void) => {
          const twinUrl = published.twinUrlOf(hash);
          return { file, probe, workspace, twinUrl, onProgress, complain };
        };
        return {
          cost: Math.max(1, probe.seconds) * COST_OF_A_SECOND[kind],
          rehearse: async () =>
            void (await limit(
              review,
              jobWith(() => {}),
            )),
          run: (advance) => limit(produce, jobWith(advance)),
        };
      }

      const remembered = await workspace.readRecord(record, recordSchema);
      const untouched = () =>
        remembered?.media === workspace.stateOfMedia(remembered?.fields ?? {})
          ? remembered.fields
          : undefined;
      if (!untouched()) return plan();
      // Another publish may clear the media before this one has the lock.
      return { cost: 0, run: async () => untouched() ?? (await plan()).run(() => {}) };
    },
  };
}
