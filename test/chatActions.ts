import { screen } from '@testing-library/react-native';

import type { PickedMedia } from '@/services/mediaPicker';

import type { Environment } from './environment';
import { enterText, press } from './renderApp';

export const findComposer = () => screen.findByPlaceholderText('Message');

export async function pickFromGallery({ services }: Environment, ...items: PickedMedia[]) {
  services.mediaPicker.queueMedia(...items);
  await press('Choose from gallery');
}

export async function sendText(text: string) {
  await enterText('Message', text);
  await press('Send');
}
