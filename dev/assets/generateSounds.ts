import { writeFileSync } from "node:fs";

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.85;
const ATTACK_S = 0.004;
const NOTE_DURATION_S = 0.7;

/** A mallet tone: overtones decay faster than the fundamental. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayPerS: 6 },
  { frequencyRatio: 2, gain: 0.3, decayPerS: 11 },
  { frequencyRatio: 4, gain: 0.1, decayPerS: 24 },
];

type Note = [startS: number, midiPitch: number];

const MELODIES: Record<string, Note[]> = {
  offer: [
    [0, 76],
    [0.11, 83],
    [0.22, 88],
    [0.55, 76],
    [0.66, 83],
    [0.77, 88],
  ],
  cancelled: [
    [0, 77],
    [0.2, 74],
    [0.4, 69],
  ],
  charge_ended: [
    [0, 72],
    [0.12, 76],
    [0.24, 79],
    [0.4, 84],
    [0.4, 76],
  ],
};

function getNoteAmplitude([startS, midiPitch]: Note, timeS: number): number {
  const ageS = timeS - startS;
  if (ageS < 0 || ageS > NOTE_DURATION_S) return 0;
  const frequencyHz = 440 * 2 ** ((midiPitch - 69) / 12);
  const envelope = Math.min(1, ageS / ATTACK_S) * (1 - ageS / NOTE_DURATION_S);
  return PARTIALS.reduce(
    (sum, { frequencyRatio, gain, decayPerS }) =>
      sum +
      envelope *
        gain *
        Math.exp(-decayPerS * ageS) *
        Math.sin(2 * Math.PI * frequencyHz * frequencyRatio * ageS),
    0,
  );
}

function synthesizeMelody(notes: Note[]): number[] {
  const durationS = Math.max(...notes.map(([startS]) => startS)) + NOTE_DURATION_S;
  const samples = Array.from({ length: Math.ceil(durationS * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + getNoteAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const headerSize = 44;
  const wav = Buffer.alloc(headerSize + 2 * samples.length);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per frame
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write("data", 36);
  wav.writeUInt32LE(wav.length - headerSize, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * 32_767), headerSize + 2 * index),
  );
  return wav;
}

for (const [name, notes] of Object.entries(MELODIES)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(synthesizeMelody(notes)));
}
