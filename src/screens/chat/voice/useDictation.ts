import { useMutation, useQuery } from '@tanstack/react-query';
import { LIMITS } from '@tidewren/core';
import { noop } from 'es-toolkit/function';
import { useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../../../api';
import { useAccount } from '../../../hooks/useAccount';
import { useServices } from '../../../hooks/useServices';
import { useOnline } from '../../../hooks/useStores';
import type { Recording } from '../../../services/recorder';
import { useAnnounce } from '../useAnnounce';
import { useOnLeave } from '../useOnLeave';
import { createTake, type Ending, type Take } from './take';

const LEVELS_KEPT = 48;
const SILENCE = Array<number>(LEVELS_KEPT).fill(0);

/** Where the finger is while recording. After a tap there is none. */
type Grip = 'tapped' | 'held' | 'slidAway';

type Problem = 'denied' | 'unavailable' | 'notStarted' | 'interrupted' | 'silence' | 'failed';

function problemOf(error: unknown): Problem {
  if (hasErrorCode(error, 'voice_unavailable')) {
    return 'unavailable';
  }
  // A recording that stops at once holds no audio at all.
  return hasErrorCode(error, 'no_speech', 'unsupported_media') ? 'silence' : 'failed';
}

/** Records the user, and hands over what they said as text. */
export function useDictation(onTranscript: (text: string) => void) {
  const { assistant } = useAccount().api;
  const announce = useAnnounce();
  const { haptics, recorder, speaker } = useServices();
  const [stage, setStage] = useState<'idle' | 'recording' | 'transcribing'>('idle');
  const [grip, setGrip] = useState<Grip>('tapped');
  const [problem, setProblem] = useState<Problem | null>(null);
  // In a store, so that ten changes a second draw only the meter.
  const [levels] = useState(() => createStore(() => SILENCE));
  const currentTake = useRef<Take | null>(null);
  const capabilities = useQuery({
    queryKey: ['capabilities'],
    queryFn: assistant.capabilities,
    enabled: useOnline(),
    retry: false,
  });

  async function record(take: Take): Promise<Recording> {
    await speaker.stop().catch(noop);
    levels.setState(SILENCE, true);
    // Before the start, because iOS mutes haptics while it records.
    haptics.tap();
    await recorder.start(level => levels.setState(last => [...last.slice(1), level], true));
    setStage('recording');
    const limit = setTimeout(() => take.end('finished'), LIMITS.recordingSeconds * 1000);
    await take.ending;
    clearTimeout(limit);
    return recorder.stop();
  }

  async function transcribe(recording: Recording) {
    setStage('transcribing');
    const form = new FormData();
    recording.attachTo(form, 'audio');
    const { text } = await assistant.transcribe(form);
    onTranscript(text);
    announce(text);
  }

  async function dictate(take: Take): Promise<Problem | null> {
    if (!(await recorder.requestPermission())) {
      return 'denied';
    }
    // The finger left the button to answer the permission prompt.
    if (take.hasEnded()) {
      return 'notStarted';
    }
    const recording = await record(take);
    const ending = await take.ending;
    try {
      if (ending === 'finished') {
        await transcribe(recording);
      }
    } finally {
      await recording.discard();
    }
    return ending === 'interrupted' ? ending : null;
  }

  const { mutate } = useMutation({
    mutationFn: dictate,
    onSuccess: found => setProblem(found),
    onError: error => setProblem(problemOf(error)),
    onSettled() {
      currentTake.current = null;
      setStage('idle');
    },
  });

  // If the server could not be asked, the upload will tell.
  const isAvailable = capabilities.data?.voice ?? true;

  function start(how: Grip) {
    setGrip(how);
    setProblem(isAvailable ? null : 'unavailable');
    if (isAvailable && !currentTake.current) {
      currentTake.current = createTake();
      mutate(currentTake.current);
    }
  }

  const end = (ending: Ending) => currentTake.current?.end(ending);
  useOnLeave(() => end('interrupted'));

  const forgetProblem = () => setProblem(null);

  return { stage, grip, levels, problem, isAvailable, start, setGrip, end, forgetProblem };
}

export type Dictation = ReturnType<typeof useDictation>;
