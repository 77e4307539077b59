// Runs in the page before the app. Whatever connects to an audio destination is also connected to
// a recording worklet, so tests hear the app without any hook in it.
(() => {
    const PROCESSOR_SOURCE = `
        const CHUNK_FRAMES = 1024;
        registerProcessor('audio-tap', class extends AudioWorkletProcessor {
            chunk = new Float32Array(2 * CHUNK_FRAMES);
            offset = 0;
            process([[left, right = left]]) {
                for (let frame = 0; frame < 128; frame++) {
                    this.chunk[this.offset++] = left ? left[frame] : 0;
                    this.chunk[this.offset++] = right ? right[frame] : 0;
                }
                if (this.offset === this.chunk.length) {
                    this.port.postMessage(this.chunk);
                    this.offset = 0;
                }
                return true;
            }
        });`;

    const audioTap = { isCapturing: false, chunks: [], frameCount: 0, sampleRate: 0, peak: 0 };
    window.audioTap = audioTap;

    const connectNode = AudioNode.prototype.connect;
    const tapNodesByContext = new WeakMap();

    async function createTapNode(context) {
        const source = new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' });
        await context.audioWorklet.addModule(URL.createObjectURL(source));
        const tapNode = new AudioWorkletNode(context, 'audio-tap', { numberOfOutputs: 0 });
        tapNode.port.onmessage = ({ data: interleavedChunk }) => {
            for (const value of interleavedChunk) {
                audioTap.peak = Math.max(audioTap.peak, Math.abs(value));
            }
            if (!audioTap.isCapturing) return;
            audioTap.chunks.push(interleavedChunk);
            audioTap.frameCount += interleavedChunk.length / 2;
        };
        audioTap.sampleRate = context.sampleRate;
        return tapNode;
    }

    AudioNode.prototype.connect = function (destination, ...rest) {
        const { context } = this;
        if (destination === context.destination && context instanceof AudioContext) {
            if (!tapNodesByContext.has(context)) {
                tapNodesByContext.set(context, createTapNode(context));
            }
            tapNodesByContext.get(context).then((tapNode) => connectNode.call(this, tapNode));
        }
        return connectNode.call(this, destination, ...rest);
    };
})();
