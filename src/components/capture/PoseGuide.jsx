import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

const FRAME_PATH = 'M0 0 H300 V400 H0 Z';

/** `outline` is the head's silhouette; `features` shows which way it faces. */
const GUIDES = {
  hairline: {
    outline:
      'M150 40 C215 40 255 90 255 160 C255 260 215 360 150 360 C85 360 45 260 45 160 C45 90 85 40 150 40 Z',
    features: '',
  },
  crown: {
    outline: 'M150 40 A121 160 0 0 1 150 360 A121 160 0 0 1 150 40 Z',
    features: '',
  },
  temples: {
    outline: 'M150 40 A121 160 0 0 1 150 360 A121 160 0 0 1 150 40 Z',
    features: '',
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
      viewBox="0 0 300 400"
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
        <Path d={outline} strokeWidth={1.8} strokeDasharray="3 5" />
        <Path d={features} strokeWidth={1.4} strokeOpacity={0.7} />
      </G>
    </Svg>
  );
}
