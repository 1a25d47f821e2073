import { View } from 'react-native';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';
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
