import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createApp } from '../../src/app/createApp';

configure({ asyncUtilTimeout: 30_000 });

/** Renders the whole app on `services` and waits for the Library. */
export async function renderApp(services) {
  const App = createApp(services);
  render(<App />);
  await screen.findByRole('heading', { name: 'Library' });
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
