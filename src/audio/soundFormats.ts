import type { InputAudioTrack } from 'mediabunny';

// Keyed by mediabunny's codec name or, for a codec that it does not know, the MP4 sample entry type.
const SOUND_FORMAT_NAMES: Record<string, string | undefined> = {
  ac3: 'Dolby Digital',
  alac: 'Apple Lossless',
  alaw: 'A-law',
  apac: 'Apple spatial audio',
  eac3: 'Dolby Digital Plus',
  opus: 'Opus',
  samr: 'AMR',
  sawb: 'AMR-WB',
  ulaw: 'µ-law',
  vorbis: 'Vorbis',
};

/** The name of the track's codec, for the user. */
export async function getSoundFormatName(track: InputAudioTrack): Promise<string> {
  const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  if (codec.startsWith('pcm-')) return 'PCM';
  return SOUND_FORMAT_NAMES[codec] ?? codec.trim().toUpperCase();
}
