import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import { pause } from '@/services/waiting';
import type * as Phone from './Camera';

const FRAME_GAP_MS = 80;
/** Bright surroundings drown a dim label, so the middle of a frame is also read alone. */
const SHARES_OF_FRAME = [1, 0.7, 0.4];

// expo-camera reads only QR codes in a browser, and both it and ZXing default to a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });

// Async, since a page on plain HTTP has no `mediaDevices` at all.
const openCamera = async () =>
  await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });

async function readFrame(detector: BarcodeDetector, video: HTMLVideoElement) {
  for (const share of SHARES_OF_FRAME) {
    const [width, height] = [video.videoWidth * share, video.videoHeight * share];
    const [x, y] = [(video.videoWidth - width) / 2, (video.videoHeight - height) / 2];
    const middle = await createImageBitmap(video, x, y, width, height);
    const found = await detector.detect(middle).finally(() => middle.close());
    if (found.length > 0) return found;
  }
  return [];
}

async function readFrames(
  video: HTMLVideoElement,
  stream: MediaStream,
  onRead: (code: string) => void,
) {
  const detector = new BarcodeDetector({
    formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'code_128', 'code_39', 'itf_14', 'qr_code'],
  });
  video.srcObject = stream;
  await video.play();
  while (stream.active) {
    const found = await readFrame(detector, video);
    if (stream.active) for (const { rawValue } of found) onRead(rawValue);
    await pause(FRAME_GAP_MS);
  }
}

export const Camera: typeof Phone.Camera = ({ torch, onRead, onStatus }) => {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  const report = useRef(onRead);
  useEffect(() => void (report.current = onRead));

  useEffect(() => {
    if (!video) return;
    let shown = true;
    const opening = openCamera();
    void opening
      .then((stream) => {
        if (!shown) return;
        const track = stream.getTracks().find((each) => 'torch' in each.getSettings());
        setTorchTrack(track);
        onStatus(track ? 'readyWithTorch' : 'ready');
        return readFrames(video, stream, (code) => report.current(code));
      })
      .catch((error: Error) => error)
      .then((error) => shown && onStatus(error?.name === 'NotAllowedError' ? 'denied' : 'missing'));
    return () => {
      shown = false;
      opening.then((stream) => stream.getTracks().forEach((track) => track.stop())).catch(() => {});
    };
  }, [video, onStatus]);

  useEffect(() => {
    void torchTrack?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] });
  }, [torchTrack, torch]);

  return (
    <video
      ref={setVideo}
      aria-hidden
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
};
