import { expect } from "@playwright/test";

export async function recordUntil(page, seconds) {
  const shown = async () => Number((await page.getByRole("timer").innerText()).split(":")[1]);
  await expect.poll(shown, { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

/** Runs in the page: the length of a sound file, and its strongest pitch up to 2 kHz. */
export async function analyse(bytes) {
  const rate = 8000;
  const sound = await new OfflineAudioContext(1, 1, rate).decodeAudioData(bytes.buffer);
  const samples = sound.getChannelData(0);
  const strength = (hertz) => {
    let total = 0;
    for (let from = 0; from + 400 <= samples.length; from += 400) {
      let [sines, cosines] = [0, 0];
      for (let at = from; at < from + 400; at++) {
        sines += samples[at] * Math.sin((2 * Math.PI * hertz * at) / rate);
        cosines += samples[at] * Math.cos((2 * Math.PI * hertz * at) / rate);
      }
      total += sines ** 2 + cosines ** 2;
    }
    return total;
  };
  const strengths = Array.from({ length: 100 }, (_, step) => strength(step * 20));
  return { ms: sound.duration * 1000, hertz: strengths.indexOf(Math.max(...strengths)) * 20 };
}
