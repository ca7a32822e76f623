/** Stands in for expo-video. A test emits a player's events through `players`. */
const { EventEmitter } = require('node:events');
const { useState } = require('react');
const { View } = require('react-native');

const players = [];

function createPlayer(setUpPlayer) {
  const emitter = new EventEmitter();
  const player = {
    status: 'readyToPlay',
    playing: false,
    currentTime: 0,
    duration: 3,
    play: jest.fn(),
    pause: jest.fn(),
    replaceAsync: jest.fn(async () => undefined),
    emit: (name, payload) => emitter.emit(name, payload),
    addListener: (name, listener) => {
      emitter.on(name, listener);
      return { remove: () => emitter.off(name, listener) };
    },
  };
  setUpPlayer?.(player);
  players.push(player);
  return player;
}

function useVideoPlayer(_source, setUpPlayer) {
  return useState(() => createPlayer(setUpPlayer))[0];
}

module.exports = { players, useVideoPlayer, VideoView: View };
