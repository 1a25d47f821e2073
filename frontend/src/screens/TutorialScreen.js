import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { TUTORIAL_PAGES } from '../components/tutorial/pages';
import { Picture } from '../components/tutorial/Picture';
import { Terms } from '../components/tutorial/Terms';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Row } from '../components/ui/Stack';
import { Type } from '../components/ui/Type';
import { useSize } from '../hooks/useSize';
import { layout } from '../styles/theme';

const WIDEST = 560;
const PAGE = { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 8 };

export function TutorialScreen({ navigation }) {
  const pager = useRef(null);
  const [size, onLayout] = useSize();
  const [page, setPage] = useState(0);
  const last = page === TUTORIAL_PAGES.length - 1;

  function turnTo(index) {
    setPage(index);
    pager.current?.scrollTo({ x: index * size.width, animated: false });
  }

  return (
    <Screen narrow>
      <Header
        label="Tutorial"
        title={`Step ${page + 1} of ${TUTORIAL_PAGES.length}`}
        back={{ onPress: navigation.goBack }}
      />
      <View testID="tutorial-pages" style={layout.fill} onLayout={onLayout}>
        {size && (
          <ScrollView
            ref={pager}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) => setPage(Math.round(nativeEvent.contentOffset.x / size.width))}
          >
            {TUTORIAL_PAGES.map(({ picture, title, text, terms }, index) => (
              <ScrollView
                key={title}
                aria-hidden={index !== page}
                tabIndex={index === page ? 0 : -1}
                style={size}
                contentContainerStyle={PAGE}
              >
                {picture && <Picture name={picture} width={Math.min(size.width - 16, size.height * 0.9, WIDEST)} />}
                <Type variant="title" centre>
                  {title}
                </Type>
                <Type color="muted" centre style={{ maxWidth: WIDEST }}>
                  {text}
                </Type>
                {terms && <Terms terms={terms} width={Math.min(size.width - 16, WIDEST)} />}
              </ScrollView>
            ))}
          </ScrollView>
        )}
      </View>
      <Row>
        <Button grow label="Previous" disabled={page === 0} onPress={() => turnTo(page - 1)} />
        <Button
          grow
          kind="primary"
          label={last ? 'Done' : 'Next'}
          onPress={() => (last ? navigation.goBack() : turnTo(page + 1))}
        />
      </Row>
    </Screen>
  );
}
