/**
 * These values are on users' phones, so they must never be edited. If a change to a slice makes
 * this test fail, raise the slice's `version` and give it a `migrate` function.
 */
import { createEnvironment } from '@/test/environment';
import { openTestStore } from '@/test/openTestStore';

import { selectFavouriteCropIds, selectFavouriteProductIds } from './favourites/selectors';
import { selectField, selectSprayVolumes, selectTankVolumeL } from './fields/fieldsSlice';
import { selectLocation } from './location/locationSlice';
import { selectDraft, selectNextQueuedMessage } from './outbox/selectors';
import { selectChosenLanguage } from './preferences/preferencesSlice';
import { selectActiveUser, selectToken } from './session/sessionSlice';

const VERSION_1_VALUES = Object.freeze({
  'persist:session': String.raw`{"user":"{\"id\":\"user-ana\",\"email\":\"ana@example.com\",\"name\":\"Ana Moreira\",\"profession\":\"grower\",\"role\":\"user\",\"language\":\"pt\",\"marketingConsent\":false,\"lat\":38.02,\"lon\":-7.86,\"regionId\":\"pt-alentejo\",\"placeName\":\"Beja\",\"isLocationManual\":true,\"weatherCellId\":\"380_-79\",\"favouriteCropIds\":[\"olive\"],\"favouriteProductIds\":[\"folia-magnesium\"],\"createdAt\":\"2027-01-01T09:00:00Z\"}","isExpired":"false","isGuest":"false","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:favourites': String.raw`{"crop":"{\"grapevine\":true}","product":"{\"folia-magnesium\":false}","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:outbox': String.raw`{"messages":"[{\"threadKey\":\"region/pt-alentejo\",\"conversationId\":null,\"regionId\":\"pt-alentejo\",\"id\":\"0b0f6c1e-5d0a-4c57-9d53-6f1d2a7c9e10\",\"senderId\":\"user-ana\",\"text\":\"Folhas amarelas\",\"attachments\":[{\"fileName\":\"leaf.jpg\",\"type\":\"photo\",\"durationSeconds\":null}],\"createdAt\":\"2027-01-11T09:00:00.000Z\",\"failureCode\":null}]","drafts":"{\"region/pt-alentejo\":{\"text\":\"E na vinha\",\"attachments\":[]}}","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:fields': String.raw`{"fieldByCropId":"{\"olive\":{\"areaHa\":2.5,\"yieldTPerHa\":8,\"irrigationMode\":\"irrigated\"}}","sprayVolumeByRowId":"{\"2\":600}","tankVolumeL":"1000","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:location': String.raw`{"current":"{\"lat\":38.02,\"lon\":-7.86,\"regionId\":\"pt-alentejo\",\"weatherCellId\":\"380_-79\",\"placeName\":\"Beja\",\"isManual\":true}","isPending":"false","isSetupSkipped":"false","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:preferences': String.raw`{"language":"\"pt\"","isPending":"false","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
});

test('what the first release stored is restored whole', async () => {
  const environment = createEnvironment();
  const { attachments, network, storage, tokenStorage } = environment.services;
  storage.values = new Map(Object.entries(VERSION_1_VALUES));
  tokenStorage.token = 'token-user-ana';
  attachments.files.set('leaf.jpg', 'file:///outbox/leaf.jpg');
  network.setStatus({ isOnline: false });

  const state = (await openTestStore(environment)).getState();

  expect({
    name: selectActiveUser(state)?.name,
    token: selectToken(state),
    language: selectChosenLanguage(state),
    regionId: selectLocation(state)?.regionId,
    favouriteIds: [selectFavouriteCropIds(state), selectFavouriteProductIds(state)],
    field: selectField(state, 'olive'),
    volumes: [selectSprayVolumes(state), selectTankVolumeL(state)],
    draftText: selectDraft(state, 'region/pt-alentejo').text,
    message: selectNextQueuedMessage(state),
    fileNames: await attachments.listFileNames(),
  }).toEqual({
    name: 'Ana Moreira',
    token: 'token-user-ana',
    language: 'pt',
    regionId: 'pt-alentejo',
    favouriteIds: [['olive', 'grapevine'], []],
    field: { areaHa: 2.5, yieldTPerHa: 8, irrigationMode: 'irrigated' },
    volumes: [{ 2: 600 }, 1000],
    draftText: 'E na vinha',
    message: {
      id: '0b0f6c1e-5d0a-4c57-9d53-6f1d2a7c9e10',
      threadKey: 'region/pt-alentejo',
      conversationId: null,
      regionId: 'pt-alentejo',
      senderId: 'user-ana',
      text: 'Folhas amarelas',
      attachments: [{ fileName: 'leaf.jpg', type: 'photo', durationSeconds: null }],
      createdAt: '2027-01-11T09:00:00.000Z',
      failureCode: null,
    },
    fileNames: ['leaf.jpg'],
  });
});
