import { probeMedia } from '../media/probe';
import { MissingToolError } from '../runTool';
import type { Entry } from './listFolder';

const words = (list: string) => new Set(list.split(' '));

const AUDIO = words(
  'mp3 mp2 mpga m4a m4b aac wav wma ogg oga opus flac aif aiff amr awb 3ga ra caf mka ape weba',
);
const VIDEO = words('mp4 m4v mov mkv webm avi wmv asf flv mpg mpeg 3gp ogv ts mts m2ts rm rmvb');
/** Documents, pictures, playlists and unfinished copies, some of which ffmpeg would open. */
const NEVER_MEDIA = words(
  'pdf txt md rtf doc docx odt epub csv xls xlsx ppt pptx htm html json xml ini log url lnk srt vtt ' +
    'jpg jpeg png gif webp bmp heic svg tif tiff zip rar 7z m3u m3u8 pls cue ram wpl ' +
    'part crdownload download tmp bak',
);

/**
 * Whether a file was meant as a recording (`audio`) or a clip (`video`). With a familiar
 * extension it was, even if it turns out to be damaged; with another, ffmpeg decides.
 */
export async function isMeantAs(kind: 'audio' | 'video', entry: Entry): Promise<boolean> {
  if (VIDEO.has(entry.extension)) return true;
  if (AUDIO.has(entry.extension)) return kind === 'audio';
  if (NEVER_MEDIA.has(entry.extension)) return false;
  try {
    const probe = await probeMedia(entry.file, kind);
    return probe.stream !== undefined && probe.seconds > 0.1;
  } catch (error) {
    if (error instanceof MissingToolError) throw error;
    return false;
  }
}
