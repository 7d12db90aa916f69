import { useState } from 'react';

/** Stands in for expo-video. A test finds the player on the `VideoView` and calls its `emit`. */
function createPlayer(source) {
  const listeners = new Set();
  const player = {
    source,
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    play: jest.fn(() => setPlaying(true)),
    pause: jest.fn(() => setPlaying(false)),
    replaceAsync: jest.fn(async (next) => Object.assign(player, { source: next })),
    addListener(event, handle) {
      const listener = { event, handle };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(event, payload) {
      for (const listener of listeners) if (listener.event === event) listener.handle(payload);
    },
  };
  function setPlaying(isPlaying) {
    player.playing = isPlaying;
    player.emit('playingChange', { isPlaying });
  }
  return player;
}

export function useVideoPlayer(source, prepare) {
  const [player] = useState(() => {
    const created = createPlayer(source);
    prepare?.(created);
    return created;
  });
  return player;
}

export const VideoView = 'VideoView';
