import about from './about.json';
import alerts from './alerts.json';
import analyses from './analyses.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import crops from './crops.json';
import disorders from './disorders.json';
import documents from './documents.json';
import home from './home.json';
import library from './library.json';
import location from './location.json';
import media from './media.json';
import more from './more.json';
import news from './news.json';
import offline from './offline.json';
import products from './products.json';
import profile from './profile.json';
import recommendations from './recommendations.json';
import representative from './representative.json';
import weather from './weather.json';

export const en = {
  about,
  alerts,
  analyses,
  auth,
  chat,
  common,
  crops,
  disorders,
  documents,
  home,
  library,
  location,
  media,
  more,
  news,
  offline,
  products,
  profile,
  recommendations,
  representative,
  weather,
};
