import { readFileSync } from 'node:fs';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Alert, AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { sha256Of } from '../support/sources';
import { filesUnder } from './device/disk';
import { held } from './device/images';
import { DateDialog, ExponentImagePicker, picked, shareSheet } from './device/system';

configure({ asyncUtilTimeout: 60_000 });

const DINNER = readFileSync('dev/samples/dinner.jpg');

const tap = async (name: string | RegExp, role = 'button') =>
  userEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1)!);

const alert = jest.spyOn(Alert, 'alert');
const confirmNextQuestion = () =>
  alert.mockImplementationOnce((_title, _message, buttons) => buttons!.at(-1)!.onPress!());

async function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../apps/mobile/index');
  const [, getRoot] = register.mock.calls.findLast(([name]) => name === 'main')!;
  const Root = getRoot();
  render(<Root />);
  await screen.findByText('No settlements yet');
}

async function createSettlement(title: string, people: string[]) {
  await tap('Create settlement');
  await userEvent.paste(await screen.findByLabelText('Title'), title);
  await tap('Create');
  for (const name of people) {
    await userEvent.type(await screen.findByLabelText('Add a person'), name, {
      submitEditing: true,
    });
    await screen.findByText(name);
  }
}

async function pickDay(year: number, month: number, day: number) {
  const timestamp = new Date(year, month - 1, day, 23, 30).getTime();
  DateDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
  await tap(/^Date/);
  if (Platform.OS === 'android') return;
  fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', { nativeEvent: { timestamp } });
  await tap('Done');
}

/** Android's back button asks before it drops what was typed in a sheet. */
async function backOutOfLineSheet() {
  await tap(/^Edit Ribeye/);
  await userEvent.paste(await screen.findByLabelText('Description'), 'Changed');
  confirmNextQuestion();
  if (Platform.OS === 'ios') await tap('Close');
  else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await waitFor(() => expect(screen.queryByLabelText('Description')).toBeNull());
}

test('goes from a new settlement to three files in the share sheet, then deletes it all', async () => {
  await launch();
  await createSettlement('Café #1 [100%] 東京', ['Ana', 'Ben']);

  await tap('Add receipt');
  ExponentImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap(/^Camera/);
  await screen.findByRole('button', { name: 'Open Settings' });

  ExponentImagePicker.launchCameraAsync.mockImplementationOnce(picked(DINNER));
  await tap(/^Camera/);
  await screen.findByText(/Ribeye/);
  await pickDay(2026, 8, 13);
  await screen.findByText('Aug 13, 2026');
  await backOutOfLineSheet();
  await tap(/^Everyone on/);
  await userEvent.press(within(screen.getByLabelText('Paid by')).getByText('Ana'));
  await tap('Mark reviewed');
  await tap('Finalize');
  await tap('Export');
  await tap('Generate');

  await waitFor(() => expect(shareSheet).toHaveBeenCalledTimes(1));
  const [offered] = shareSheet.mock.calls[0]!;
  const [pdf, csv, json] = offered.map(({ text }) => text);
  expect(offered.map(({ mime }) => mime)).toEqual([
    'application/pdf',
    'text/csv',
    'application/json',
  ]);
  for (const { name } of offered) expect(name).toMatch(/Café.*東京/);
  expect(pdf).toContain('data:image/jpeg;base64,/9j/');
  // Half of 166.16, less a cent: Ana takes the odd cent of two lines.
  expect(csv).toContain('Ben,Ana,83.07,8307,USD');
  expect(JSON.parse(json!).receipts).toMatchObject([
    { date: '2026-08-13', printedTotalMinor: 16616, sourceSha256: sha256Of(DINNER) },
  ]);

  // The sheet was cancelled.
  await waitFor(() => expect(filesUnder(Paths.cache)).toEqual([]));
  expect(filesUnder(Paths.document)).toEqual([expect.stringMatching(/\.jpg$/)]);
  expect(held.size).toBe(0);
  expect(alert.mock.calls.map(([title]) => title)).toEqual(['Discard changes?']);

  shareSheet.mockReturnValueOnce(true);
  await tap('Generate');
  await waitFor(() => expect(shareSheet).toHaveBeenCalledTimes(2));
  const leftForTheReceiver = Platform.OS === 'android' ? 3 : 0;
  const exported = () => filesUnder(Paths.cache).filter((name) => name.startsWith('Café'));
  await waitFor(() => expect(exported()).toHaveLength(leftForTheReceiver));

  await tap('Back');
  await tap('Back');
  await tap(/^About/);
  confirmNextQuestion();
  await tap('Delete all data');
  await screen.findByText('No settlements yet');
  await waitFor(() => expect([Paths.document, Paths.cache].flatMap(filesUnder)).toEqual([]));
});
