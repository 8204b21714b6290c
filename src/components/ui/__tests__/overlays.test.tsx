import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';

import { AppText, Button, Sheet, useConfirm, useToast } from '@/components/ui';

import { renderInProviders } from './renderInProviders';

function DeleteButton({ onResult }) {
  const confirm = useConfirm();
  return <Button label="Delete" onPress={() => confirm({ title: 'Really?' }).then(onResult)} />;
}

function ToastButton({ options }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function createSheet({
  visible = true,
  onClose = jest.fn(),
  content = <AppText>Content</AppText>,
} = {}) {
  return (
    <Sheet visible={visible} title="Title" onClose={onClose}>
      {content}
    </Sheet>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Sheet', () => {
  test('follows the visible prop', () => {
    renderInProviders(createSheet({ visible: false }));
    expect(screen.queryByText('Content')).toBeNull();

    screen.rerender(createSheet());
    expect(screen.getByText('Content')).toBeOnTheScreen();

    screen.rerender(createSheet({ visible: false }));
    expect(screen.queryByText('Content')).toBeNull();
  });

  test('does not slide when motion is reduced', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    renderInProviders(createSheet());
    const timing = jest.spyOn(Animated, 'timing');

    await act(async () => fireEvent(screen.getByText('Title'), 'layout'));

    expect(timing.mock.lastCall[1]).toMatchObject({ toValue: 0, duration: 0 });
  });

  test('reports Android back without closing itself', () => {
    const onClose = jest.fn();
    renderInProviders(createSheet({ onClose }));

    fireEvent(screen.getByTestId('Modal'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('useConfirm', () => {
  test.each([
    ['OK', true],
    ['Cancel', false],
  ])('pressing %s resolves to %s', async (label, expectedResult) => {
    const onResult = jest.fn();
    renderInProviders(<DeleteButton onResult={onResult} />);

    pressButton('Delete');
    pressButton(label);

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(expectedResult));
    expect(screen.queryByText('Really?')).toBeNull();
  });

  test('renders inside the modal of an open sheet', () => {
    renderInProviders(createSheet({ content: <DeleteButton /> }));

    pressButton('Delete');

    expect(within(screen.getByTestId('Modal')).getByText('Really?')).toBeOnTheScreen();
  });

  test('stays open when its host sheet closes', () => {
    renderInProviders(createSheet({ content: <DeleteButton /> }));
    pressButton('Delete');

    screen.rerender(createSheet({ visible: false }));

    expect(screen.getByText('Really?')).toBeOnTheScreen();
  });

  test('Android back in a sheet cancels only the dialog', () => {
    const onClose = jest.fn();
    renderInProviders(createSheet({ onClose, content: <DeleteButton /> }));
    pressButton('Delete');

    fireEvent(screen.getByTestId('Modal'), 'requestClose');

    expect(screen.queryByText('Really?')).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('useToast', () => {
  test('dismisses a toast after its timeout', () => {
    renderInProviders(<ToastButton options={{ message: 'Saved' }} />);
    pressButton('Show');
    expect(screen.getByText('Saved')).toBeOnTheScreen();

    act(() => jest.runOnlyPendingTimers());

    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('runs the action and dismisses the toast', () => {
    const onPress = jest.fn();
    renderInProviders(
      <ToastButton options={{ message: 'Deleted', action: { label: 'Undo', onPress } }} />,
    );
    pressButton('Show');

    pressButton('Undo');

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });
});
