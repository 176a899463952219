import { OWNER_ID } from '@leadlark/domain/testing/recordFactories';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../../../dev/fakes/inMemoryServer.js';
import { TEST_PASSWORD } from '../../../testing/createTestDevice.js';
import { renderApp } from '../../../testing/renderApp.jsx';

function submitCredentials({ email = 'olivia@example.com', password = TEST_PASSWORD }, buttonName) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

describe('Sign in', () => {
  test('opens the organization picker for an email with capitals and spaces', async () => {
    await renderApp({ userId: null });

    submitCredentials({ email: ' Olivia@Example.com ' }, 'Sign in');

    expect(await screen.findByText('Acme Solar')).toBeOnTheScreen();
  });

  test('stores the refresh token in the keychain', async () => {
    const { services } = await renderApp({ userId: null });

    submitCredentials({}, 'Sign in');

    await screen.findByText('Acme Solar');
    expect(await services.keychain.getRefreshToken()).toBe(OWNER_ID);
  });

  test('keeps the typed email after a wrong password', async () => {
    await renderApp({ userId: null });

    submitCredentials({ password: 'wrong password' }, 'Sign in');

    await screen.findByText('That email and password do not match.');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('olivia@example.com');
  });
});

describe('Sign up', () => {
  async function openSignUp() {
    const device = await renderApp({ userId: null });
    fireEvent.press(screen.getByRole('button', { name: 'Create an account' }));
    return device;
  }

  test('refuses a password of 7 characters', async () => {
    await openSignUp();

    submitCredentials({ password: '1234567' }, 'Sign up');

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('explains that the email already has an account', async () => {
    const { server } = await openSignUp();
    server.registerHandler('POST /auth/signup', () => buildErrorResponse(409, 'email_taken'));

    submitCredentials({}, 'Sign up');

    expect(await screen.findByText(/This email already has an account/)).toBeOnTheScreen();
  });
});

test('Reset requests a link for the email typed at sign-in', async () => {
  const { server } = await renderApp({ userId: null });
  server.registerHandler('POST /auth/reset', () => ({ status: 202 }));
  fireEvent.changeText(screen.getByLabelText('Email'), 'olivia@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Forgot password?' }));

  fireEvent.press(screen.getByRole('button', { name: 'Send reset link' }));

  await screen.findByText('Check your email');
  expect(server.requests.at(-1).body).toEqual({ email: 'olivia@example.com' });
});
