export const DEMO_NOTICE_DISMISSED_KEY = 'dev.demo-notice-dismissed';
