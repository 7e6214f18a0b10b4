import { useVideoPlayer, VideoView, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { Player, VideoPictureProps } from './player';

const controlsOf = (video: VideoPlayer): Player => ({
  time: () => video.currentTime,
  seek: (seconds) => (video.currentTime = seconds),
  setRate: (rate) => (video.playbackRate = rate),
  play: () => video.play(),
  pause: () => video.pause(),
  isStopped: () => !video.playing && video.status !== 'loading',
});

export function VideoPicture({ url, label, muted, onPlayer, onEnd, onError }: VideoPictureProps) {
  const video = useVideoPlayer(url, (created) => {
    created.muted = muted;
    // On iOS the default would stop the user's music as soon as a player exists.
    created.audioMixingMode = 'mixWithOthers';
  });
  const report = useEffectEvent(onPlayer);
  const end = useEffectEvent(onEnd);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    let reported = false;
    function onStatus({ status }: { status: VideoPlayerStatus }) {
      if (status === 'error') fail();
      // Android is ready anew after every seek.
      if (status !== 'readyToPlay' || reported) return;
      reported = true;
      report(controlsOf(video));
    }
    const subscriptions = [
      video.addListener('statusChange', onStatus),
      video.addListener('playToEnd', () => end()),
    ];
    onStatus(video);
    return () => {
      for (const subscription of subscriptions) subscription.remove();
      report(null);
    };
  }, [video]);

  return (
    <VideoView
      player={video}
      accessibilityLabel={label}
      contentFit="fill"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface can be neither clipped nor overlapped.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}
