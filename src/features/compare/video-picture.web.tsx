import { useEffect, useEffectEvent, useRef } from 'react';

import type { Player, VideoPictureProps } from './player';

function controlsOf(video: HTMLVideoElement, startS: number, onFrame: () => void): Player {
  let frameS: number | null = null;
  video.requestVideoFrameCallback(function noteFrame(_, { mediaTime }) {
    frameS = mediaTime - startS;
    video.requestVideoFrameCallback(noteFrame);
    onFrame();
  });
  return {
    time: () => video.currentTime - startS,
    seek(seconds) {
      frameS = null;
      video.currentTime = startS + seconds;
    },
    setRate: (rate) => (video.playbackRate = rate),
    // A pause rejects a play that has not begun. A real refusal shows as a stopped player.
    play: () => void video.play().catch(() => {}),
    pause: () => video.pause(),
    isStopped: () => video.paused,
    frameTime: () => frameS,
  };
}

/** expo-video's web player is never released, and cannot tell that a video has no picture. */
export function VideoPicture({
  url,
  label,
  muted,
  startS,
  onPlayer,
  onFrame,
  onEnd,
  onError,
}: VideoPictureProps) {
  const element = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onPlayer);

  useEffect(() => {
    const video = element.current!;
    video.src = url;
    return () => {
      report(null);
      video.removeAttribute('src');
      video.load();
    };
  }, [url]);

  return (
    <video
      ref={element}
      aria-label={label}
      muted={muted}
      preload="auto"
      playsInline
      disablePictureInPicture
      // Without a decoder for the picture, a browser plays the sound alone and reports no error.
      onLoadedMetadata={({ currentTarget: video }) =>
        video.videoWidth ? onPlayer(controlsOf(video, startS, onFrame)) : onError()
      }
      onEnded={onEnd}
      onError={onError}
      style={{ width: '100%', height: '100%', objectFit: 'fill' }}
    />
  );
}
