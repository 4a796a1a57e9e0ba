import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const FRAME_PATH = 'M0 0 H450 V600 H0 Z';

/** `outline` is the head's silhouette; `features` shows which way it faces. */
const GUIDES = {
  hairline: {
    outline: [
      'M225 52 C322 52 392 118 392 212 C392 234 390 252 386 268',
      'C388 298 378 342 358 358 C354 440 298 546 225 546',
      'C152 546 96 440 92 358 C72 342 62 298 64 268',
      'C60 252 58 234 58 212 C58 118 128 52 225 52 Z',
    ].join(' '),
    features:
      'M118 322 Q165 316 198 340 M332 322 Q285 316 252 340 M194 448 Q225 486 256 448',
  },
  crown: {
    outline: [
      'M225 58 C335 58 420 175 420 305 C420 435 335 534 225 534',
      'C115 534 30 435 30 305 C30 175 115 58 225 58 Z',
    ].join(' '),
    features: 'M225 286 V302 M225 326 V342 M197 314 H213 M237 314 H253',
  },
  temples: {
    outline: [
      'M232 66 C332 66 416 122 416 212 C416 262 392 306 362 336',
      'C350 348 337 364 338 386 C340 412 348 440 351 470',
      'C330 515 282 542 238 542 C198 542 174 520 168 488',
      'C130 498 84 484 80 440 C68 424 66 408 69 390',
      'C50 388 40 372 47 354 C56 336 72 314 70 290',
      'C60 262 56 226 66 180 C78 116 152 66 232 66 Z',
    ].join(' '),
    features:
      'M95 274 Q135 270 168 292 M300 312 C312 272 358 264 359 312 C358 345 332 386 306 384',
  },
};

/** The outline in which the user positions their head, with the rest of the frame dimmed. */
export default function PoseGuide({ zone }) {
  const { colors } = useTheme();
  const { outline, features } = GUIDES[zone];

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 450 600"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={`${FRAME_PATH} ${outline}`}
        fillRule="evenodd"
        fill={colors.photoMask}
      />
      <G
        fill="none"
        stroke={colors.onPhoto}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={outline} strokeWidth={2.6} strokeDasharray="4 8" />
        <Path d={features} strokeWidth={2.2} strokeOpacity={0.7} />
      </G>
    </Svg>
  );
}
