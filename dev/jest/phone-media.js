/** jest-expo has no native half for expo-audio and expo-video. These follow their Kotlin and Swift. */
const { EventEmitter } = require("expo");
const { createElement, useState } = require("react");
const { View } = require("react-native");

const useOne = (create) => useState(create)[0];

function recorder() {
  return Object.assign(new EventEmitter(), {
    uri: "file:///documents/Audio/recording.aac",
    isRecording: false,
    status: { durationMillis: 0, metering: -20 },
    release: jest.fn(),
    prepareToRecordAsync: jest.fn(async () => undefined),
    record() {
      this.isRecording = true;
    },
    pause() {
      this.isRecording = false;
    },
    getStatus() {
      return this.status;
    },
    async stop() {
      Object.assign(this, { isRecording: false, status: { durationMillis: 0 } });
      this.emit("recordingStatusUpdate", { isFinished: true, hasError: false, url: this.uri });
    },
  });
}

function player(announce) {
  const created = new EventEmitter();
  const setPlaying = (playing) => () => announce(Object.assign(created, { playing }));
  return Object.assign(created, {
    currentTime: 0,
    duration: 8,
    playing: false,
    play: setPlaying(true),
    pause: setPlaying(false),
  });
}

// Both have loaded before anyone listens, as a local file may on a phone.
const audioPlayer = () =>
  Object.assign(
    player((self) => self.emit("playbackStatusUpdate", { playing: self.playing })),
    { isLoaded: true, release: jest.fn(), seekTo: jest.fn(async () => undefined) },
  );
const videoPlayer = () =>
  Object.assign(
    player((self) => self.emit("playingChange", { isPlaying: self.playing })),
    { status: "readyToPlay", availableVideoTracks: [] },
  );

const expoAudio = {
  AudioQuality: {},
  IOSOutputFormat: {},
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: jest.fn(async () => undefined),
  AudioModule: { AudioRecorder: jest.fn(recorder) },
  createAudioPlayer: jest.fn(audioPlayer),
  useAudioPlayer: jest.fn(() => useOne(audioPlayer)),
};

const expoVideo = {
  useVideoPlayer: jest.fn(() => useOne(videoPlayer)),
  VideoView: () => createElement(View),
};

module.exports = { expoAudio, expoVideo };
