import { screen } from 'expo-router/testing-library';

import { writeUserData } from './backups';
import { createTestServices, renderApp } from './renderApp';

export const EMPTY_LOG_TITLE = 'No measurements yet — save one from any tool';

/** Launches the app at `route` with `data` already stored. */
export const renderWithData = async (route, data, settings = {}) => {
  const services = await createTestServices(settings);
  await writeUserData(services, data);
  return renderApp({ route, services });
};

/** The tool that starts the accessible name of each row. */
export const listRowTools = () =>
  screen
    .queryAllByRole('button', { name: /, \d\d:\d\d$/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);

export const readSharedLines = ({ services }) =>
  Buffer.from(services.sharing.sharedFiles.at(-1).bytes).toString().trim().split('\r\n');
