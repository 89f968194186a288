const SHARP_WIDTH = 2560;
const POLL_MS = 50;
const PATIENCE_MS = 5000;

async function playingVideo(): Promise<HTMLVideoElement | undefined> {
  for (let waited = 0; waited < PATIENCE_MS; waited += POLL_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const video = document.querySelector('video');
    if (video?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA) return video;
  }
}

/** In a browser expo-camera reports ready before its first frame, and films at 640 × 480, too coarse for print. */
export async function prepareCamera(): Promise<void> {
  const stream = (await playingVideo())?.srcObject;
  if (!(stream instanceof MediaStream)) return;
  // A camera that refuses the larger size still takes photos.
  await stream
    .getVideoTracks()[0]
    ?.applyConstraints({ width: { ideal: SHARP_WIDTH } })
    .catch(() => undefined);
  await playingVideo();
}
