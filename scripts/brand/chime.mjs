const SAMPLE_RATE = 12000;
const DURATION_SECONDS = 1.2;
const ATTACK_SECONDS = 0.012;
const RELEASE_SECONDS = 0.25;
const GAIN = 0.42;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32767;
const HEADER_BYTE_COUNT = 44;

// A rising fifth: E5, then B5.
const NOTES = [
    { frequency: 659.26, startSeconds: 0 },
    { frequency: 987.77, startSeconds: 0.19 },
];

// Higher partials decay faster, as in a struck bar.
const PARTIALS = [
    { frequencyRatio: 1, amplitude: 1, decayRate: 4.2 },
    { frequencyRatio: 2, amplitude: 0.14, decayRate: 9 },
    { frequencyRatio: 4, amplitude: 0.05, decayRate: 22 },
];

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const sampleNote = ({ frequency, startSeconds }, seconds) => {
    const elapsed = seconds - startSeconds;
    if (elapsed < 0) return 0;
    const partialValues = PARTIALS.map(
        ({ frequencyRatio, amplitude, decayRate }) =>
            amplitude * Math.exp(-decayRate * elapsed) * Math.sin(2 * Math.PI * frequency * frequencyRatio * elapsed),
    );
    return Math.min(1, elapsed / ATTACK_SECONDS) * sumValues(partialValues);
};

const sampleChime = (seconds) => {
    const release = Math.min(1, (DURATION_SECONDS - seconds) / RELEASE_SECONDS);
    return GAIN * release * sumValues(NOTES.map((note) => sampleNote(note, seconds)));
};

const createWavHeader = (dataByteCount) => {
    const header = Buffer.alloc(HEADER_BYTE_COUNT);
    header.write('RIFF', 0);
    header.writeUInt32LE(HEADER_BYTE_COUNT - 8 + dataByteCount, 4);
    header.write('WAVEfmt ', 8);
    header.writeUInt32LE(16, 16); // Format chunk size
    header.writeUInt16LE(1, 20); // PCM
    header.writeUInt16LE(1, 22); // Channel count
    header.writeUInt32LE(SAMPLE_RATE, 24);
    header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
    header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
    header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
    header.write('data', 36);
    header.writeUInt32LE(dataByteCount, 40);
    return header;
};

/** Returns the timer chime as a 16-bit mono WAV file. */
export const synthesizeChime = () => {
    const sampleCount = Math.round(SAMPLE_RATE * DURATION_SECONDS);
    const data = Buffer.alloc(sampleCount * BYTES_PER_SAMPLE);
    for (let index = 0; index < sampleCount; index += 1) {
        data.writeInt16LE(Math.round(sampleChime(index / SAMPLE_RATE) * MAX_SAMPLE_VALUE), index * BYTES_PER_SAMPLE);
    }
    return Buffer.concat([createWavHeader(data.length), data]);
};
