/** Decodes an MP4 in the browser. Returns figures of its frames at `timesSeconds`, and its peak level per 100 ms. */
export function decodeVideoFile(page, bytes, timesSeconds) {
  return page.evaluate(
    async ([base64, times]) => {
      const blob = await (await fetch(`data:video/mp4;base64,${base64}`)).blob();
      const samples = (
        await new OfflineAudioContext(1, 1, 8000).decodeAudioData(await blob.arrayBuffer())
      ).getChannelData(0);
      const levels = Array.from({ length: samples.length / 800 }, (_value, index) =>
        Math.max(...samples.subarray(index * 800, (index + 1) * 800).map(Math.abs)),
      );

      const video = Object.assign(document.createElement('video'), { src: URL.createObjectURL(blob) });
      await new Promise((resolve) => (video.onloadeddata = resolve));
      const context = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d');
      const frames = [];
      for (const seconds of times) {
        await new Promise((resolve) => Object.assign(video, { onseeked: resolve, currentTime: seconds + 0.01 }));
        context.drawImage(video, 0, 0);
        const { data } = context.getImageData(0, 0, video.videoWidth, video.videoHeight);
        const centerCode = context.getImageData(video.videoWidth / 2, video.videoHeight / 2, 1, 1).data[1];
        const frame = { cornerCode: data[1], centerCode, maxCode: 0, maxWarmth: 0 };
        for (let offset = 0; offset < data.length; offset += 4) {
          frame.maxCode = Math.max(frame.maxCode, data[offset + 1]);
          frame.maxWarmth = Math.max(frame.maxWarmth, data[offset] - data[offset + 2]);
        }
        frames.push(frame);
      }
      return { frames, levels };
    },
    [bytes.toString('base64'), timesSeconds],
  );
}
