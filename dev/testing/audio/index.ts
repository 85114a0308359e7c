import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BufferTarget, EncodedAudioPacketSource, EncodedPacket } from 'mediabunny';
import { Output, WavOutputFormat } from 'mediabunny';

/** Made with ffmpeg. Like a recording that a browser streams, the WebM states no duration. */
export const mediaFile = (name: 'tone.m4a' | 'tone.webm' | 'video.mp4'): Buffer =>
  readFileSync(join(__dirname, name));

export async function silentWav(seconds: number): Promise<Buffer> {
  const decoderConfig = { codec: 'pcm-s16', numberOfChannels: 1, sampleRate: 8000 } as const;
  const samples = new Uint8Array(2 * decoderConfig.sampleRate * seconds);
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource(decoderConfig.codec);
  output.addAudioTrack(source);
  await output.start();
  await source.add(new EncodedPacket(samples, 'key', 0, seconds), { decoderConfig });
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
