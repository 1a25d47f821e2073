import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const Box = ({ at: [x, y, width, height], ...props }) => (
  <Rect x={x} y={y} width={width} height={height} rx={8} {...props} />
);

const Words = ({ at: [x, y], size, ...props }) => (
  <Text
    x={x}
    y={y}
    fontSize={size}
    fontWeight="800"
    fontFamily="sans-serif"
    textAnchor="middle"
    fill="#FFFFFF"
    {...props}
  />
);

const DRAWINGS = {
  list: (colors) =>
    [150, 110, 170, 130].map((width, row) => (
      <G key={row}>
        <Circle cx={62} cy={40 + row * 40} r={14} fill={row % 2 ? colors.sideB : colors.primary} />
        <Box at={[88, 33 + row * 40, width, 14]} fill={colors.onNavyMuted} />
      </G>
    )),
  hall: (colors) =>
    [
      [30, 26, 84, 56],
      [126, 26, 84, 56],
      [30, 110, 84, 56],
      [126, 110, 84, 56],
      [232, 54, 56, 84],
    ].map(([x, y, width, height], index) => (
      <G key={index}>
        <Box at={[x, y, width, height]} fill={colors.primary} stroke={colors.leading} strokeWidth={2} />
        <Words at={[x + width / 2, y + height / 2 + 9]} size={26}>
          {String(index + 1)}
        </Words>
      </G>
    )),
  code: (colors) => (
    <>
      <Box at={[70, 24, 180, 76]} fill={colors.navyTile} stroke={colors.onNavyMuted} strokeWidth={2} />
      <Words at={[160, 73]} size={30}>
        K7MP4X
      </Words>
      {[34, 126, 218].map((x) => (
        <Box key={x} at={[x, 128, 68, 46]} fill={colors.primary} stroke={colors.leading} strokeWidth={2} />
      ))}
    </>
  ),
  score: (colors) =>
    [
      [26, colors.sideA, '14'],
      [166, colors.sideB, '11'],
    ].map(([x, fill, score]) => (
      <G key={x}>
        <Box at={[x, 26, 128, 148]} fill={fill} />
        <Words at={[x + 64, 124]} size={68}>
          {score}
        </Words>
      </G>
    )),
  pad: (colors) => (
    <>
      <Words at={[92, 114]} size={42}>
        21–15
      </Words>
      {[...'123456789'].map((digit, index) => {
        const [x, y] = [176 + (index % 3) * 42, 39 + Math.floor(index / 3) * 42];
        return (
          <G key={digit}>
            <Box at={[x, y, 36, 36]} fill={colors.primary} />
            <Words at={[x + 18, y + 25]} size={20}>
              {digit}
            </Words>
          </G>
        );
      })}
    </>
  ),
  lock: (colors) => (
    <>
      <Path d="M134 90V62a26 26 0 0 1 52 0v28" fill="none" stroke={colors.onNavyMuted} strokeWidth={10} />
      <Box at={[104, 84, 112, 84]} fill={colors.primary} />
      {[127, 149, 171, 193].map((x) => (
        <Circle key={x} cx={x} cy={126} r={7} fill={colors.onSolid} />
      ))}
    </>
  ),
  classes: (colors) => (
    <>
      <Box at={[26, 62, 100, 76]} fill={colors.navyTile} stroke={colors.onNavyMuted} strokeWidth={2} />
      <Words at={[76, 112]} size={34}>
        8A
      </Words>
      <Path d="M142 100h34m-14-14 14 14-14 14" fill="none" stroke={colors.leading} strokeWidth={5} />
      <Box at={[194, 62, 100, 76]} fill={colors.primary} />
      <Words at={[244, 112]} size={34}>
        9B
      </Words>
    </>
  ),
  lessons: (colors) =>
    [26, 120, 214].map((x, index) => (
      <G key={x}>
        <Box at={[x, 54, 80, 92]} fill={index === 2 ? colors.primary : colors.navyTile} />
        <Words at={[x + 40, 82]} size={15}>
          Lesson
        </Words>
        <Words at={[x + 40, 126]} size={38}>
          {String(index + 1)}
        </Words>
      </G>
    )),
  ladder: (colors) =>
    [
      [50, 92, '2'],
      [125, 128, '1'],
      [200, 64, '3'],
    ].map(([x, height, rank]) => (
      <G key={x}>
        <Box at={[x, 170 - height, 70, height]} fill={rank === '1' ? colors.sideB : colors.primary} />
        <Words at={[x + 35, 210 - height]} size={32}>
          {rank}
        </Words>
      </G>
    )),
};

export function Picture({ name, width }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 200) / 320} viewBox="0 0 320 200">
        <Rect width={320} height={200} rx={16} fill={colors.navy} />
        {DRAWINGS[name](colors)}
      </Svg>
    </View>
  );
}
