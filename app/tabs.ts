export const TABS = {
  Home: { icon: 'home', labelKey: 'common.tabs.home' },
  Crops: { icon: 'leaf', labelKey: 'common.tabs.crops' },
  Identify: { icon: 'eye', labelKey: 'common.tabs.identify' },
  Products: { icon: 'cube', labelKey: 'common.tabs.products' },
  More: { icon: 'grid', labelKey: 'common.tabs.more' },
} as const;
