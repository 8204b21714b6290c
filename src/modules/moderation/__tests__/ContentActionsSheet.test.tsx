import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import {
  confirmDialog,
  getRequestBodies,
  pressButton,
  pressTestId,
  selectRadio,
} from '../../../../tests/support/interactions';
import { renderApp } from '../../../../tests/support/renderApp';
import { ContentActionsSheet } from '../components/ContentActionsSheet';

const POST = { targetType: 'post', targetId: 'post-1' };

function SheetHost({ initialTarget, onBlocked }) {
  const [target, setTarget] = useState(initialTarget);
  return (
    <ContentActionsSheet target={target} onClose={() => setTarget(null)} onBlocked={onBlocked} />
  );
}

function renderSheet({ account = 'member', onBlocked, ...target } = {}) {
  const initialTarget = { ...POST, authorNickname: '광고쟁이', ...target };
  return renderApp({
    account,
    children: <SheetHost initialTarget={initialTarget} onBlocked={onBlocked} />,
  });
}

async function submitReport(reason) {
  await pressTestId('content-actions-report');
  await selectRadio(reason);
  await pressButton('Send report');
}

describe('reporting', () => {
  test('sends the selected reason and closes the sheet', async () => {
    const app = await renderSheet();

    await submitReport('Personal information');

    expect(await screen.findByText('Report sent. The operator will review it.')).toBeOnTheScreen();
    expect(app.fakeApi.data.moderation.reports).toEqual([{ ...POST, reason: 'personalInfo' }]);
    expect(screen.queryByTestId('content-actions-sheet')).toBeNull();
  });

  test('a double tap sends one report', async () => {
    const app = await renderSheet();
    await pressTestId('content-actions-report');
    await selectRadio('Other');
    const button = screen.getByTestId('report-submit');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Report sent. The operator will review it.');
    expect(getRequestBodies(app, 'POST /reports')).toHaveLength(1);
  });

  test('requires a reason', async () => {
    await renderSheet();
    await pressTestId('content-actions-report');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('shows a refusal inside the sheet', async () => {
    const app = await renderSheet();
    app.fakeApi.routes['POST /reports'] = () => {
      throw new FakeApiError(409, 'already_reported');
    };

    await submitReport('Other');

    expect(await screen.findByText("You've already reported this.")).toBeOnTheScreen();
  });

  test('queues the report offline and sends it on reconnection', async () => {
    const app = await renderSheet();
    await app.setOnline(false);
    await submitReport('Other');
    await screen.findByText('Your report will be sent when you have a signal.');

    await app.setOnline(true);

    await waitFor(() => expect(app.fakeApi.data.moderation.reports).toHaveLength(1));
  });
});

describe('blocking', () => {
  test('blocks the author after confirmation', async () => {
    const onBlocked = jest.fn();
    const app = await renderSheet({ onBlocked });

    await pressTestId('content-actions-block');
    await confirmDialog();

    expect(await screen.findByText('Blocked 광고쟁이')).toBeOnTheScreen();
    expect(getRequestBodies(app, 'POST /blocks')).toEqual([POST]);
    expect(onBlocked).toHaveBeenCalledWith(expect.objectContaining(POST));
  });

  test('is not offered for a deleted author', async () => {
    await renderSheet({ authorNickname: null });

    await screen.findByTestId('content-actions-report');
    expect(screen.queryByTestId('content-actions-block')).toBeNull();
  });

  test('is the only action of a suspended member', async () => {
    await renderSheet({ account: 'suspended' });

    expect(await screen.findByTestId('content-actions-block')).toBeEnabled();
    expect(screen.getByTestId('content-actions-report')).toBeDisabled();
  });
});

describe('moderator actions', () => {
  test('are not offered to a member', async () => {
    await renderSheet();

    await screen.findByTestId('content-actions-report');
    expect(screen.queryByTestId(/content-actions-(hide|suspend)/)).toBeNull();
  });

  test('a takedown is sent with its note', async () => {
    const app = await renderSheet({ account: 'moderator' });
    await pressTestId('content-actions-hide');
    await selectRadio('Takedown request');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), '메일로 접수');

    await pressTestId('hide-submit');

    await screen.findByText('Hidden. The author can see why.');
    expect(getRequestBodies(app, 'POST /moderation/hide')).toEqual([
      { ...POST, reason: 'takedown', note: '메일로 접수' },
    ]);
  });

  test('a failed request keeps the note', async () => {
    const app = await renderSheet({ account: 'moderator' });
    await pressTestId('content-actions-hide');
    await selectRadio('Other');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), '메일로 접수');
    await app.setOnline(false);

    await pressTestId('hide-submit');

    expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('메일로 접수')).toBeOnTheScreen();
  });

  test('closing with a typed note asks first', async () => {
    await renderSheet({ account: 'moderator' });
    await pressTestId('content-actions-hide');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), '메일로 접수');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('메일로 접수')).toBeOnTheScreen();
  });

  test('hidden content can be restored', async () => {
    const app = await renderSheet({ account: 'moderator', isHidden: true });

    await pressTestId('content-actions-restore');
    await confirmDialog();

    await screen.findByText('Restored');
    expect(getRequestBodies(app, 'POST /moderation/restore')).toEqual([POST]);
  });
});
