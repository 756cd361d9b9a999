import { adPuzzle } from "./ad-puzzle";
import { adRecognition } from "./ad-recognition";
import { flipPage } from "./flip-page";
import { mediaPlay } from "./media-play";
import { rotate360 } from "./rotate360";
import { tachistoscope } from "./tachistoscope";
import { videoRating } from "./video-rating";

export const stimuliTypes = {
  media_play: mediaPlay,
  tachistoscope,
  ad_puzzle: adPuzzle,
  ad_recognition: adRecognition,
  video_rating: videoRating,
  rotate360,
  flip_page: flipPage,
};
