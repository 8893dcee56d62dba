import { enterText, press } from './renderApp';
import { PASSWORD } from './server/accountRoutes';

export async function fillRegistration({ email = 'ines@example.com', password = PASSWORD } = {}) {
  await enterText('Name', 'Inês Figueiredo');
  await enterText('Email', email);
  await enterText('Password', password);
}

export async function submitSignIn(email: string, password: string) {
  await enterText('Email', email);
  await enterText('Password', password);
  await press('Sign in');
}
