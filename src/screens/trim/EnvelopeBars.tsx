import { useMemo, type ReactNode } from 'react';

import { getPeaks, normalizePeaks, type Envelope } from '@/audio/envelope';
import { createBarsPath, getBarCount } from '@/components/waveform/barGeometry';
import { Bars } from '@/components/waveform/Bars';

type Props = {
  envelope: Envelope;
  startMs: number;
  endMs: number;
  width: number;
  height: number;
  color: string;
};

/** A part of the envelope, scaled so that its highest peak fills the height. */
export function EnvelopeBars({ envelope, startMs, endMs, width, height, color }: Props): ReactNode {
  const path = useMemo(
    () =>
      createBarsPath(
        normalizePeaks(getPeaks(envelope, { startMs, endMs }, getBarCount(width))),
        height,
      ),
    [envelope, startMs, endMs, width, height],
  );
  return <Bars path={path} width={width} height={height} color={color} />;
}
