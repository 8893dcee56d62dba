export { createDeviceServices as createPlatformServices } from './device';
