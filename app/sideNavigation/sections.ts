import type { RouteName } from '@/navigation/routes';

import { TABS } from '../tabs';

export const SECTIONS = {
  ...TABS,
  Weather: { icon: 'partly-sunny', labelKey: 'weather.title' },
  News: { icon: 'newspaper', labelKey: 'news.title' },
  Library: { icon: 'library', labelKey: 'library.title' },
  Analyses: { icon: 'flask', labelKey: 'analyses.title' },
  Representative: { icon: 'chatbubbles', labelKey: 'representative.title' },
  Inbox: { icon: 'chatbubbles', labelKey: 'representative.inbox.title' },
  Profile: { icon: 'person', labelKey: 'profile.title' },
} as const;

export type SectionName = keyof typeof SECTIONS;

const CHILD_ROUTES: Partial<Record<SectionName, RouteName[]>> = {
  Crops: ['CropDetail'],
  Identify: ['DisorderDetail', 'Compare'],
  Products: ['ProductDetail'],
  More: ['OfflineContent', 'About'],
  News: ['NewsItem', 'Alerts'],
  Representative: ['RequestVisit', 'Conversation'],
  Inbox: ['Conversation'],
  Profile: ['Favourites', 'ChangePassword', 'DeleteAccount', 'LocationSetup'],
};

export function isRouteInSection(routeName: RouteName, section: SectionName): boolean {
  return routeName === section || (CHILD_ROUTES[section]?.includes(routeName) ?? false);
}
