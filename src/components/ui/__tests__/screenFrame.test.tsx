import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { AppText, Button, FloatingButton, Screen, Sheet, useToast } from '@/components/ui';

import { renderInProviders } from './renderInProviders';

function ToastButton() {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast({ message: 'Saved' })} />;
}

function renderScreen(screenProps) {
  renderInProviders(
    <NavigationContainer>
      <Screen {...screenProps}>
        <ToastButton />
      </Screen>
    </NavigationContainer>,
  );
}

/** Reports `layout` to the nearest ancestor of the screen's content that observes its layout. */
function layOutContent(layout) {
  fireEvent(screen.getByText('Show'), 'layout', { nativeEvent: { layout } });
}

afterEach(() => jest.restoreAllMocks());

describe('the font scale limit', () => {
  test('is lower in the footer than in the body', () => {
    renderScreen({ footer: <AppText>Total</AppText> });

    expect(screen.getByText('Show')).toHaveProp('maxFontSizeMultiplier', 2);
    expect(screen.getByText('Total')).toHaveProp('maxFontSizeMultiplier', 1.4);
  });

  test('of the footer does not apply to a sheet that it renders', () => {
    renderScreen({
      footer: (
        <Sheet visible title="Title" onClose={jest.fn()}>
          <AppText>Details</AppText>
        </Sheet>
      ),
    });

    expect(screen.getByText('Details')).toHaveProp('maxFontSizeMultiplier', 2);
  });
});

describe('a toast', () => {
  test.each([
    ['the lower edge of the body', undefined, 500],
    ['the top of a floating button', <FloatingButton key="add" label="Add" />, 424],
  ])('ends at %s', (_description, floatingButton, expectedHeight) => {
    renderScreen({ floatingButton });
    layOutContent({ y: 100, height: 400 });

    fireEvent.press(screen.getByText('Show'));

    expect(screen.getByTestId('toast-overlay')).toHaveStyle({ top: 0, height: expectedHeight });
  });
});

describe('when the keyboard opens', () => {
  test.each([
    ['a visible input causes no scroll', { top: 50, height: 48 }, []],
    ['a covered input scrolls into view', { top: 400, height: 160 }, [[{ y: 292 }]]],
    ['an input taller than the viewport keeps its top', { top: 400, height: 500 }, [[{ y: 400 }]]],
  ])('%s', (_description, { top, height }, expectedCalls) => {
    renderScreen({ scrollable: true });
    layOutContent({ height: 300 });
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    // The ScrollView mock does not attach this ref.
    scrollView.props.innerViewRef.current = {};
    scrollView.instance.scrollTo = jest.fn();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 280, height),
    });

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} }));

    expect(scrollView.instance.scrollTo.mock.calls).toEqual(expectedCalls);
  });
});
