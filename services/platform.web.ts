export { createBrowserServices as createPlatformServices } from './browser';
