import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_REPORT_FIELDS } from '@/src/types/report';
import { createCheckIn } from '@/test/support/factories';
import { getButton, getRadio } from '@/test/support/queries';
import { advanceTime, renderApp, suspendAppUntil } from '@/test/support/renderApp';

const NOTES_LABEL = 'Notes for your provider';

function renderReport(options = {}) {
  return renderApp({ path: '/report', journal: { checkIns: [createCheckIn()] }, ...options });
}

async function pickCustomDate({ user, services }, label, date) {
  await user.press(getRadio('Custom'));
  services.dateTimePicker.nextValue = date;
  await user.press(getButton(label));
}

test('check 11: the notes section appears only once notes are written', async () => {
  const { user, services } = await renderReport();

  await user.press(getButton('Generate PDF'));
  await user.type(screen.getByLabelText(NOTES_LABEL), 'New job');
  await advanceTime(1000);
  await user.press(getButton('Generate PDF'));

  const [withoutNotes, withNotes] = services.fileSharing.sharedFiles;
  expect(withoutNotes.contents).not.toContain('Notes for my provider');
  expect(withNotes.contents).toMatch(/Notes for my provider.*New job/);
});

test('a section that is switched off is left out', async () => {
  const { user, services } = await renderReport();

  await user.press(screen.getByRole('switch', { name: /^Triggers/ }));
  await user.press(getButton('Generate PDF'));

  expect(services.fileSharing.sharedFiles[0].contents).not.toContain('Top triggers');
});

test('notes survive a force-quit', async () => {
  const { user, restartApp } = await renderReport();
  await user.type(screen.getByLabelText(NOTES_LABEL), 'New job');

  await restartApp('/report');

  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('New job');
});

test('notes can be cleared', async () => {
  const { user } = await renderReport();
  await user.type(screen.getByLabelText(NOTES_LABEL), 'New job');

  await user.press(getButton('Clear notes'));
  await user.press(getButton('Clear'));

  expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('');
});

test('a custom range is remembered', async () => {
  const app = await renderReport();
  await pickCustomDate(app, /^Start date/, new Date(2027, 0, 2));

  await app.restartApp('/report');

  expect(getButton('Start date, Jan 2, 2027')).toBeOnTheScreen();
});

test('the first custom range starts from the selected preset', async () => {
  const { user } = await renderReport();
  await user.press(getRadio('90 days'));

  await user.press(getRadio('Custom'));

  expect(getButton('Start date, Oct 13, 2026')).toBeOnTheScreen();
});

test('selecting a preset keeps the stored custom range', async () => {
  const app = await renderReport();
  await pickCustomDate(app, /^Start date/, new Date(2027, 0, 2));

  await app.user.press(getRadio('90 days'));
  await app.user.press(getRadio('Custom'));

  expect(getButton('Start date, Jan 2, 2027')).toBeOnTheScreen();
});

test('a reversed range gets a message', async () => {
  const app = await renderReport();

  await pickCustomDate(app, /^End date/, new Date(2026, 0, 2));

  expect(screen.getByText(/start date is after the end date/)).toBeOnTheScreen();
});

test('a range without records gets a message', async () => {
  const { user } = await renderReport({ journal: {} });

  await user.press(getButton('Generate PDF'));

  expect(screen.getByText(/Nothing was logged on these dates/)).toBeOnTheScreen();
});

test('a print failure gets a message', async () => {
  const { user } = await renderReport({ fakeOptions: { print: 'failed' } });

  await user.press(getButton('Generate PDF'));

  expect(screen.getByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
});

test('the button is busy while printing', async () => {
  await renderReport({
    arrange: ({ pdfPrinter }) => (pdfPrinter.printPdf = () => new Promise(() => {})),
  });

  fireEvent.press(getButton('Generate PDF'));
  await advanceTime(0);

  expect(getButton('Making your PDF…')).toBeBusy();
});

test('a PDF that is finished while the app is locked is shared only after unlocking', async () => {
  const { user, services } = await renderReport({ settings: { appLockEnabled: true } });
  let finishPrint;
  services.pdfPrinter.printPdf = () => new Promise((resolve) => (finishPrint = resolve));
  await user.press(getButton('Unlock'));
  await user.press(getButton('Generate PDF'));

  await suspendAppUntil('2027-01-10T10:00:00-08:00');
  await act(async () => finishPrint({ fileName: 'Report.pdf' }));
  expect(services.fileSharing.sharedFiles).toEqual([]);

  await user.press(getButton('Unlock'));
  expect(services.fileSharing.sharedFiles).toEqual([{ fileName: 'Report.pdf' }]);
});

test.each([
  [['symptoms', 'breaks'], /^Cannabis is included/],
  [['symptoms'], /^The cannabis topics are off/],
])('with the sections %j, the first switches are preceded by %s', async (sectionIds, text) => {
  await renderApp({
    path: '/report',
    journal: { report: { ...DEFAULT_REPORT_FIELDS, sectionIds } },
  });

  expect(screen.getByText(text)).toBeOnTheScreen();
});
