import { useEffect, useState } from 'react';

import { computeEnvelope } from '@/audio/computeEnvelope';
import type { Envelope } from '@/audio/envelope';
import { hasErrorCode } from '@/domain/AppError';
import type { Draft } from '@/domain/types';
import { useServices } from '@/hooks/useServices';

type EnvelopeState =
  | { status: 'loading'; progress: number }
  | { status: 'ready'; envelope: Envelope }
  | { status: 'failed' };

export function useEnvelope({ tempUri, totalMs }: Draft): EnvelopeState {
  const services = useServices();
  const [state, setState] = useState<EnvelopeState>({ status: 'loading', progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    computeEnvelope(services, tempUri, totalMs, {
      signal: controller.signal,
      onProgress: (progress) => setState({ status: 'loading', progress }),
    }).then(
      (envelope) => setState({ status: 'ready', envelope }),
      (error) => {
        if (!hasErrorCode(error, 'cancelled')) setState({ status: 'failed' });
      },
    );
    return () => controller.abort();
  }, [services, tempUri, totalMs]);

  return state;
}
