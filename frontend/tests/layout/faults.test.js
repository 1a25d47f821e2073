import { render } from '@testing-library/react-native';
import { Modal, ScrollView, Text, TextInput, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useSize } from '../../src/hooks/useSize';
import { layout } from '../../src/styles/theme';
import { inspect } from './inspect';

const DEVICE = { width: 400, height: 300, insets: { top: 20, bottom: 10, sides: 0 } };

const Box = ({ role, children, ...style }) => (
  <View aria-label="box" role={role} style={style}>
    {children}
  </View>
);

function WiderThanMeasured() {
  const [size, onLayout] = useSize();
  return <View onLayout={onLayout}>{size && <Box width={size.width + 30} />}</View>;
}

const RowInRow = ({ style }) => (
  <View aria-label="row" style={[{ flexDirection: 'row', flexWrap: 'wrap' }, style]}>
    <Box width={100} height={50} />
    <Box flexDirection="row">
      {['Save', 'Start'].map((label) => (
        <Box key={label} flexGrow={1} height={50}>
          <Text>{label}</Text>
        </Box>
      ))}
    </Box>
  </View>
);

test.each([
  { name: 'a box that is too wide', element: <Box width={410} />, faults: ['“box” overflows by 10 across'] },
  {
    name: 'a box under the system’s bars',
    element: (
      <SafeAreaView style={layout.fill}>
        <Box flex={1}>
          <Box height={300} />
        </Box>
      </SafeAreaView>
    ),
    faults: ['“box” overflows by 30 down'],
  },
  {
    name: 'a box in a Modal',
    element: (
      <Box width={10}>
        <Modal>
          <Box width={400} height={320} />
        </Modal>
      </Box>
    ),
    faults: ['“box” overflows by 20 down'],
  },
  {
    name: 'a box that only scrolls down',
    element: (
      <ScrollView>
        <Box width={420} height={900} />
      </ScrollView>
    ),
    faults: ['“box” overflows by 20 across'],
  },
  {
    name: 'a box that appears once its parent is measured',
    element: <WiderThanMeasured />,
    faults: ['“box” overflows by 30 across'],
  },
  {
    name: 'a list with no room',
    element: (
      <Box height={20}>
        <ScrollView>
          <Box height={900} />
        </ScrollView>
      </Box>
    ),
    faults: ['“box” scrolls in a height of 20'],
  },
  {
    name: 'a low button',
    element: <Box role="button" width={48} height={47} />,
    faults: ['“box” is a target of 48 x 47'],
  },
  { name: 'a button of the least size', element: <Box role="button" width={48} height={48} />, faults: [] },
  {
    name: 'a low field',
    element: <TextInput aria-label="Name" style={{ height: 40 }} />,
    faults: ['“Name” is a target of 400 x 40'],
  },
  {
    name: 'a long word',
    element: (
      <Box width={30}>
        <Text>Badminton</Text>
      </Box>
    ),
    faults: ['“Badminton” breaks inside a word'],
  },
  {
    name: 'text in a low box',
    element: (
      <Box width={45} height={20}>
        <Text>End match</Text>
      </Box>
    ),
    faults: ['“End match” is cut off below'],
  },
  {
    name: 'text squeezed away',
    element: (
      <Box width={0}>
        <Text numberOfLines={1}>Ada</Text>
      </Box>
    ),
    faults: ['“Ada” has no width'],
  },
  {
    name: 'a row that only Yoga wraps',
    element: <RowInRow style={{ alignItems: 'center' }} />,
    faults: ['“row” takes 2 lines for 1', '“row” is 400 x 100 for 400 x 50'],
  },
  {
    name: 'a row that only Yoga makes twice as high',
    element: <RowInRow />,
    faults: ['“row” is 400 x 100 for 400 x 50'],
  },
  { name: 'that row with wrapByContent', element: <RowInRow style={layout.wrapByContent} />, faults: [] },
])('the faults of $name', async ({ element, faults }) => {
  render(element);
  expect((await inspect(DEVICE)).faults).toEqual(faults);
});
