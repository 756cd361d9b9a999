/** jest-expo has no native half for expo-audio and expo-video. These follow their Kotlin and Swift. */
const { EventEmitter } = require("expo");
const { createElement, useState } = require("react");
const { View } = require("react-native");

const useOne = (create) => useState(create)[0];

function recorder() {
  return Object.assign(new EventEmitter(), {
    uri: "file:///cache/take.m4a",
    status: { isRecording: false, durationMillis: 0, metering: -20 },
    stopFails: false,
    prepareToRecordAsync: jest.fn(async () => undefined),
    record() {
      this.status.isRecording = true;
    },
    pause() {
      this.status.isRecording = false;
    },
    getStatus() {
      return this.status;
    },
    async stop() {
      const hasError = this.stopFails;
      this.status = { isRecording: false, durationMillis: 0 };
      const url = hasError ? null : this.uri;
      this.emit("recordingStatusUpdate", { isFinished: true, hasError, url });
    },
  });
}

function player(announce) {
  const created = Object.assign(new EventEmitter(), { currentTime: 0, duration: 0 });
  const setPlaying = (playing) => () => {
    created.playing = playing;
    announce(created);
  };
  return Object.assign(created, {
    playing: false,
    play: setPlaying(true),
    pause: setPlaying(false),
  });
}

const audioPlayer = () => player((self) => self.emit("playbackStatusUpdate", {}));
const videoPlayer = () =>
  Object.assign(
    player((self) => self.emit("playingChange", { isPlaying: self.playing })),
    { status: "loading" },
  );

const expoAudio = {
  AudioQuality: {},
  IOSOutputFormat: {},
  getRecordingPermissionsAsync: async () => ({ granted: true }),
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: jest.fn(async () => undefined),
  useAudioRecorder: jest.fn(() => useOne(recorder)),
  useAudioPlayer: jest.fn(() => useOne(audioPlayer)),
  useAudioPlayerStatus: ({ duration }) => ({ isLoaded: true, duration }),
};

const expoVideo = {
  useVideoPlayer: jest.fn(() => useOne(videoPlayer)),
  VideoView: () => createElement(View),
};

module.exports = { expoAudio, expoVideo };
