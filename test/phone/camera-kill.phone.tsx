import { readFileSync } from 'node:fs';
import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Alert, AppRegistry } from 'react-native';
import { phoneServices } from '@/platform/phone-services';
import { startApp } from '@/start-app';
import { filesUnder, leaveInCache } from './device/disk';
import { ExponentImagePicker } from './device/system';

configure({ asyncUtilTimeout: 60_000 });

const DINNER = readFileSync('dev/samples/dinner.jpg');
const alert = jest.spyOn(Alert, 'alert');
const register = jest.spyOn(AppRegistry, 'registerComponent');

const tap = async (name: string | RegExp) =>
  userEvent.press((await screen.findAllByRole('button', { name, disabled: false })).at(-1)!);

/** A new process has new services, and finds the database and the files as they were left. */
function newProcess(repository) {
  startApp({ ...phoneServices(), openRepository: async () => repository });
  return register.mock.calls.findLast(([name]) => name === 'main')![1]();
}

test.each(['process', 'activity'])(
  'a photo opens though the camera outlived the %s',
  async (lost) => {
    const repository = await phoneServices().openRepository();
    const Before = newProcess(repository);
    render(<Before />);
    await tap('Create settlement');
    await userEvent.paste(await screen.findByLabelText('Title'), 'Dinner');
    await tap('Create');
    for (const name of ['Ana', 'Ben']) {
      const field = await screen.findByLabelText('Add a person');
      await userEvent.type(field, name, { submitEditing: true });
      await screen.findByText(name);
    }
    await tap('Add receipt');
    ExponentImagePicker.launchCameraAsync.mockImplementationOnce(() => {
      leaveInCache('ImagePicker', 'jpg', DINNER);
      return new Promise(() => {});
    });
    await tap(/^Camera/);
    await waitFor(() => expect(filesUnder(Paths.cache)).toHaveLength(1));
    screen.unmount();

    const After = lost === 'process' ? newProcess(repository) : Before;
    render(<After />);
    await screen.findByText(/Ribeye/);
    expect(alert).not.toHaveBeenCalled();
  },
);
