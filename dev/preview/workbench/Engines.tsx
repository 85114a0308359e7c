import { CANNED } from '../../fakeBackend/cannedAssistant';

/** Says which of the assistant's engines are real. */
export function Engines() {
  const { ASSISTANT_URL, SPEECH_URL } = import.meta.env;
  return (
    <>
      <h2>Assistant</h2>
      <article>
        <span>
          {SPEECH_URL ? 'Voice uses your microphone' : 'Voice is a stand-in'}
          <small>
            {SPEECH_URL ||
              `It records a tone, and always hears “${CANNED.transcript}”. Set SPEECH_URL to use your microphone and a real engine.`}
          </small>
        </span>
      </article>
      <article>
        <span>
          {ASSISTANT_URL ? 'A language model answers open questions' : 'No language model'}
          <small>
            {ASSISTANT_URL ||
              'Replies are real, composed from the logs and the articles. Set ASSISTANT_URL to add a model.'}
          </small>
        </span>
      </article>
    </>
  );
}
